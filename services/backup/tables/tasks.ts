import { buildTaskKeys } from '@/database/repositories/tasks';
import {
  actionRunItems,
  actionRuns,
  actionTemplateCustomers,
  actionTemplates,
  customers,
  taskCategories,
  tasks,
} from '@/database/schema';
import { TASK_PRIORITIES, TASK_REPEATS } from '@/domain/task';

import { defineBackupTable, joinFirstTwoCells } from '../BackupTable';
import {
  allowValues,
  BOOLEAN,
  DATE_TIME,
  DAY_OF_MONTH,
  ID,
  POSITION,
  referToTable,
  REQUIRED_TEXT,
} from '../columnRules';

export const TASK_BACKUP_TABLES = [
  defineBackupTable(taskCategories, {
    columns: { id: ID, name: REQUIRED_TEXT, position: POSITION },
  }),
  defineBackupTable(tasks, {
    columns: {
      id: ID,
      title: REQUIRED_TEXT,
      customerId: referToTable(customers),
      categoryId: referToTable(taskCategories),
      priority: allowValues(TASK_PRIORITIES),
      important: BOOLEAN,
      dueAt: DATE_TIME,
      reminderAt: DATE_TIME,
      repeat: allowValues(TASK_REPEATS),
      repeatDay: DAY_OF_MONTH,
      nextTaskId: ID,
      done: BOOLEAN,
      completedAt: DATE_TIME,
      archived: BOOLEAN,
      archivedAt: DATE_TIME,
      createdAt: DATE_TIME,
    },
    deriveColumns: buildTaskKeys,
  }),
  defineBackupTable(actionTemplates, {
    columns: { id: ID, name: REQUIRED_TEXT, createdAt: DATE_TIME },
  }),
  defineBackupTable(actionTemplateCustomers, {
    columns: {
      templateId: referToTable(actionTemplates),
      customerId: referToTable(customers),
      position: POSITION,
    },
    getKey: joinFirstTwoCells,
  }),
  defineBackupTable(actionRuns, {
    columns: { id: ID, templateId: referToTable(actionTemplates), name: REQUIRED_TEXT, createdAt: DATE_TIME },
  }),
  defineBackupTable(actionRunItems, {
    columns: {
      runId: referToTable(actionRuns),
      customerId: referToTable(customers),
      position: POSITION,
      done: BOOLEAN,
      doneAt: DATE_TIME,
    },
    getKey: joinFirstTwoCells,
  }),
];
