import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';

import { useToast } from './useToast';

/** Returns a function that copies `text` to the clipboard and shows `confirmation`, or an error, in a toast. */
export function useCopyText(): (text: string, confirmation: string) => Promise<void> {
  const { t } = useTranslation();
  const { copyText } = useServices();
  const { showInfo, showError } = useToast();

  return async (text, confirmation) => {
    try {
      await copyText(text);
      showInfo(confirmation);
    } catch {
      showError(t('common.copyFailed'));
    }
  };
}
