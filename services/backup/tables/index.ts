import { CUSTOMER_BACKUP_TABLES } from './customers';
import { LIBRARY_BACKUP_TABLES } from './library';
import { ORDER_BACKUP_TABLES } from './orders';
import { TASK_BACKUP_TABLES } from './tasks';

/** A referenced table precedes the tables that refer to it. A change needs a new `FORMAT_VERSION`. */
export const BACKUP_TABLES = [
  ...CUSTOMER_BACKUP_TABLES,
  ...ORDER_BACKUP_TABLES,
  ...TASK_BACKUP_TABLES,
  ...LIBRARY_BACKUP_TABLES,
];

/** The tables that hold what the user entered. */
export const USER_DATA_TABLES = BACKUP_TABLES.map(({ table }) => table);
