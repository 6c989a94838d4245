import type { ReactNode } from 'react';

import type { CustomerTabProps } from '../customers/customerTabProps';

export function CustomerActionListsTab({ header }: CustomerTabProps): ReactNode {
  return header;
}
