import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from './TextButton';

/** The last header action of every detail screen. */
export function HeaderEditButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return <TextButton variant="section" label={t('common.edit')} onPress={onPress} />;
}
