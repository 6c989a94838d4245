import { actionLists } from './actionLists';
import { activities } from './activities';
import { backup } from './backup';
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
import { report } from './report';
import { schedule } from './schedule';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { tasks } from './tasks';
import { transfer } from './transfer';
import { validation } from './validation';

export const en = {
  actionLists,
  activities,
  backup,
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
  report,
  schedule,
  search,
  settings,
  shell,
  tasks,
  transfer,
  validation,
};
