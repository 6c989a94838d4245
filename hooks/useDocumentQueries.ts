import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import {
  countDocuments,
  findDocument,
  listCustomerDocuments,
  searchDocuments,
  type DocumentFilter,
  type DocumentSummary,
} from '@/database/repositories/documents';

import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';

export function useDocumentSearchQuery(filter: DocumentFilter): QueryState<DocumentSummary[]> {
  const { t, i18n } = useTranslation();
  return useDatabaseQuery(['documentSearch', filter, i18n.language], (executor) =>
    searchDocuments(executor, filter, (category) => t(`handbook.categories.${category}`)),
  );
}

export function useCustomerDocumentsQuery(customerId: string): QueryState<DocumentSummary[]> {
  return useDatabaseQuery(['customerDocuments', customerId], (executor) =>
    listCustomerDocuments(executor, customerId),
  );
}

export function useDocumentQuery(documentId: string): QueryState<DocumentSummary | null> {
  return useDatabaseQuery(['document', documentId], (executor) => findDocument(executor, documentId));
}

export function useDocumentCountQuery(): QueryState<number> {
  return useDatabaseQuery(['documentCount'], countDocuments);
}

/** Null data means that the file is missing. */
export function useFileUriQuery(filePath: string): QueryState<string | null> {
  const { fileStore } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['fileUri', filePath],
    queryFn: () => fileStore.findFileUri(filePath),
    // No commit signals a change of the file system, so each mount checks it again.
    staleTime: 0,
  });
  return { data, isError, refetch: () => refetch() };
}
