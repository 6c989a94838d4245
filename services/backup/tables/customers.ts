import { buildCustomerKeys } from '@/database/repositories/customers';
import { buildCustomValueRows } from '@/database/repositories/customValues';
import { activities, customers, customFields, customValues, reportComments } from '@/database/schema';
import { ACTIVITY_TYPES } from '@/domain/activity';
import { CUSTOMER_STATUSES } from '@/domain/customer';
import { CUSTOM_FIELD_TYPES } from '@/domain/customField';
import { normalizeSearchText } from '@/domain/searchText';
import { VISIT_INTERVALS } from '@/domain/visitPlan';

import { defineBackupTable, joinFirstTwoCells } from '../BackupTable';
import {
  allowValues,
  DATE,
  DATE_TIME,
  ID,
  POSITION,
  referToTable,
  REQUIRED_TEXT,
  TEXT,
} from '../columnRules';

export const CUSTOMER_BACKUP_TABLES = [
  defineBackupTable(customers, {
    columns: {
      id: ID,
      name: REQUIRED_TEXT,
      kana: TEXT,
      status: allowValues(CUSTOMER_STATUSES),
      phone: TEXT,
      address: TEXT,
      notes: TEXT,
      nextVisitDate: DATE,
      visitInterval: allowValues(VISIT_INTERVALS),
      createdAt: DATE_TIME,
      updatedAt: DATE_TIME,
    },
    deriveColumns: buildCustomerKeys,
  }),
  defineBackupTable(customFields, {
    columns: { id: ID, label: REQUIRED_TEXT, type: allowValues(CUSTOM_FIELD_TYPES), position: POSITION },
  }),
  defineBackupTable(customValues, {
    columns: { customerId: referToTable(customers), fieldId: referToTable(customFields), value: TEXT },
    getKey: joinFirstTwoCells,
    deriveColumns: ({ customerId, fieldId, value }) =>
      buildCustomValueRows(customerId, { [fieldId]: value })[0],
  }),
  defineBackupTable(activities, {
    columns: {
      id: ID,
      customerId: referToTable(customers),
      type: allowValues(ACTIVITY_TYPES),
      occurredAt: DATE_TIME,
      content: TEXT,
      nextVisitDate: DATE,
    },
    deriveColumns: ({ content }) => ({ searchKey: normalizeSearchText(content) }),
  }),
  defineBackupTable(reportComments, {
    columns: { date: DATE, comment: TEXT },
  }),
];
