import { buildDocumentKeys } from '@/database/repositories/documents';
import { buildKnowledgeKeys } from '@/database/repositories/knowledgeEntries';
import { customers, documents, knowledgeEntries } from '@/database/schema';
import { DOCUMENT_CATEGORIES } from '@/domain/document';

import { defineBackupTable } from '../BackupTable';
import {
  allowValues,
  BOOLEAN,
  DATE_TIME,
  FILE_NAME,
  ID,
  referToTable,
  REQUIRED_TEXT,
  TEXT,
} from '../columnRules';

export const LIBRARY_BACKUP_TABLES = [
  defineBackupTable(documents, {
    columns: {
      id: ID,
      title: REQUIRED_TEXT,
      customerId: referToTable(customers),
      isCustomerDeleted: BOOLEAN,
      category: allowValues(DOCUMENT_CATEGORIES),
      filePath: FILE_NAME,
      mimeType: TEXT,
      createdAt: DATE_TIME,
    },
    deriveColumns: buildDocumentKeys,
  }),
  defineBackupTable(knowledgeEntries, {
    columns: { id: ID, title: REQUIRED_TEXT, category: TEXT, body: TEXT, updatedAt: DATE_TIME },
    deriveColumns: buildKnowledgeKeys,
  }),
];
