import type { ReactNode } from 'react';

import type { CustomerTabProps } from '../customers/customerTabProps';

export function CustomerTasksTab({ header }: CustomerTabProps): ReactNode {
  return header;
}
