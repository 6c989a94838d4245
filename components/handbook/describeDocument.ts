import type { TFunction } from 'i18next';

import type { DocumentSummary } from '@/database/repositories/documents';
import { joinDetails } from '@/utils/text';

/** Returns the category and the customer as a subtitle. */
export function describeDocument(document: DocumentSummary, t: TFunction): string {
  return joinDetails([
    t(`handbook.categories.${document.category}`),
    document.isCustomerDeleted ? t('customers.deletedCustomer') : document.customerName,
  ]);
}
