import type { ReactNode } from 'react';

import type { CustomerTabProps } from '../customers/customerTabProps';

export function CustomerDocumentsTab({ header }: CustomerTabProps): ReactNode {
  return header;
}
