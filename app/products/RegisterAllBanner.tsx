import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { registerAllProducts } from '@/database/repositories/products';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useToast } from '@/hooks/useToast';

export function RegisterAllBanner({ unregisteredCount }: { unregisteredCount: number }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const registerMutation = useDatabaseMutation<void, number>(registerAllProducts, (count) =>
    showSuccess(t('products.registered', { count })),
  );

  if (unregisteredCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={t('products.unregisteredNotice', { count: unregisteredCount })}
      actions={
        registerMutation.isPending
          ? []
          : [{ label: t('products.registerAll'), onPress: registerMutation.mutate }]
      }
    />
  );
}
