import { actionLists } from './actionLists';
import { activities } from './activities';
import { common } from './common';
import { customers } from './customers';
import { customFields } from './customFields';
import { dashboard } from './dashboard';
import { handbook } from './handbook';
import { knowledge } from './knowledge';
import { lock } from './lock';
import { orders } from './orders';
import { products } from './products';
import { progress } from './progress';
import { schedule } from './schedule';
import { settings } from './settings';
import { shell } from './shell';
import { tasks } from './tasks';
import { validation } from './validation';

export const en = {
  actionLists,
  activities,
  common,
  customers,
  customFields,
  dashboard,
  handbook,
  knowledge,
  lock,
  orders,
  products,
  progress,
  schedule,
  settings,
  shell,
  tasks,
  validation,
};
