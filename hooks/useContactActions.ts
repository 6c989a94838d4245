import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { usePendingCallStore } from '@/contexts/pendingCallStore';
import { useServices } from '@/contexts/ServicesContext';
import type { Customer } from '@/database/schema';
import { buildCallUrl, buildMapUrls, openFirstUrl, type MapLinkKind } from '@/services/links/contactLinks';

import { useCopyText } from './useCopyText';

type Callee = Pick<Customer, 'id' | 'name' | 'phone'>;

/** Each action copies its text to the clipboard when no app opens the link. A null phone or address is ignored. */
interface ContactActions {
  startCall(customer: Callee): Promise<void>;
  openAddress(kind: MapLinkKind, address: string | null): Promise<void>;
}

export function useContactActions(): ContactActions {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const copyText = useCopyText();

  return {
    async startCall({ id, name, phone }) {
      if (phone === null) return;
      const startedAt = new Date().toISOString();
      if (await linkOpener.openUrl(buildCallUrl(phone))) {
        usePendingCallStore.setState({ pendingCall: { customerId: id, customerName: name, startedAt } });
      } else {
        await copyText(phone, t('customers.phoneCopied'));
      }
    },
    async openAddress(kind, address) {
      if (address === null) return;
      const isOpened = await openFirstUrl(linkOpener, buildMapUrls(kind, address, Platform.OS));
      if (!isOpened) await copyText(address, t('customers.addressCopied'));
    },
  };
}
