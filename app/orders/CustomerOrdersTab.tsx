import type { ReactNode } from 'react';

import type { CustomerTabProps } from '../customers/customerTabProps';

export function CustomerOrdersTab({ header }: CustomerTabProps): ReactNode {
  return header;
}
