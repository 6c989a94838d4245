import { ACTION_LIST_SCREENS } from '../action-lists/routes';
import { ACTIVITY_SCREENS } from '../activities/routes';
import { BACKUP_SCREENS } from '../backup/routes';
import { CUSTOMER_SCREENS } from '../customers/routes';
import { DASHBOARD_SCREENS } from '../dashboard/routes';
import { HANDBOOK_SCREENS } from '../handbook/routes';
import { KNOWLEDGE_SCREENS } from '../knowledge/routes';
import { LOCK_SCREENS } from '../lock/routes';
import { ORDER_SCREENS } from '../orders/routes';
import { PRODUCT_SCREENS } from '../products/routes';
import { PROGRESS_SCREENS } from '../progress/routes';
import { SETTINGS_SCREENS } from '../settings/routes';
import { TASK_SCREENS } from '../tasks/routes';
import { TRANSFER_SCREENS } from '../transfer/routes';

export const STACK_SCREENS = {
  ...ACTION_LIST_SCREENS,
  ...ACTIVITY_SCREENS,
  ...BACKUP_SCREENS,
  ...CUSTOMER_SCREENS,
  ...DASHBOARD_SCREENS,
  ...HANDBOOK_SCREENS,
  ...KNOWLEDGE_SCREENS,
  ...LOCK_SCREENS,
  ...ORDER_SCREENS,
  ...PRODUCT_SCREENS,
  ...PROGRESS_SCREENS,
  ...SETTINGS_SCREENS,
  ...TASK_SCREENS,
  ...TRANSFER_SCREENS,
};
