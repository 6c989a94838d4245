import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card, RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CustomerSummary } from '@/database/repositories/customerLists';
import type { CustomerPreview } from '@/database/repositories/followUps';

interface CustomerPreviewSectionProps {
  title: string;
  emptyMessage: string;
  preview: CustomerPreview;
  RowComponent: ComponentType<{ customer: CustomerSummary }>;
  onSeeAll(): void;
}

export function CustomerPreviewSection({
  title,
  emptyMessage,
  preview,
  RowComponent,
  onSeeAll,
}: CustomerPreviewSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={title}
        count={preview.totalCount}
        action={{ label: t('common.seeAll'), onPress: onSeeAll }}
      />
      {preview.totalCount === 0 ? (
        <Card>
          <AppText color="textSecondary">{emptyMessage}</AppText>
        </Card>
      ) : (
        <RowGroup>
          {preview.customers.map((customer) => (
            <RowComponent key={customer.id} customer={customer} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
