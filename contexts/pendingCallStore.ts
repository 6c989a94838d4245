import { create } from 'zustand';

import type { IsoDateTime } from '@/utils/isoDate';

export interface PendingCall {
  customerId: string;
  customerName: string;
  startedAt: IsoDateTime;
}

/** Holds the call passed to the dialer until the app becomes active again. */
export const usePendingCallStore = create<{ pendingCall: PendingCall | null }>(() => ({ pendingCall: null }));
