import type { ReactNode } from 'react';

import { CustomerRow } from '@/components/customers/CustomerRow';
import { FollowUpStatusText } from '@/components/customers/FollowUpStatusText';
import { LogVisitButton } from '@/components/customers/LogVisitButton';
import { RouteButton } from '@/components/customers/RouteButton';
import type { CustomerSummary } from '@/database/repositories/customerLists';

export function FollowUpRow({ customer }: { customer: CustomerSummary }): ReactNode {
  return (
    <CustomerRow
      customer={customer}
      subtitle={<FollowUpStatusText customer={customer} />}
      actions={
        <>
          <RouteButton customer={customer} />
          <LogVisitButton customer={customer} />
        </>
      }
    />
  );
}
