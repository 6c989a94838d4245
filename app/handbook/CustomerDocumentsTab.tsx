import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentGrid } from '@/components/handbook/DocumentGrid';
import { Button } from '@/components/ui/Button';
import { useCustomerDocumentsQuery } from '@/hooks/useDocumentQueries';

import { useAddDocument } from './useAddDocument';
import type { CustomerTabProps } from '../customers/customerTabProps';

export function CustomerDocumentsTab({ customerId, header }: CustomerTabProps): ReactNode {
  const { t } = useTranslation();
  const query = useCustomerDocumentsQuery(customerId);
  const { addAction, isPicking, sheets } = useAddDocument({ customerId });
  return (
    <>
      <DocumentGrid
        query={query}
        header={header}
        footer={<Button variant="surface" icon="add" isBusy={isPicking} {...addAction} />}
        emptyState={{
          icon: 'folder-open-outline',
          message: t('handbook.emptyForCustomer'),
          action: addAction,
        }}
      />
      {sheets}
    </>
  );
}
