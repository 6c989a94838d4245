import type { ReactNode } from 'react';

/** The props of each sub-tab of the customer detail. */
export interface CustomerTabProps {
  customerId: string;
  /** The profile and the sub-tab bar. The tab renders it as its list header, so that both scroll together. */
  header: ReactNode;
}
