import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/forms/SearchField';
import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ProductRow } from '@/components/orders/ProductRow';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { IconButton } from '@/components/ui/IconButton';
import type { ProductSummary } from '@/database/repositories/productLists';
import { useProductCountsQuery, useProductListQuery } from '@/hooks/useProductQueries';
import { useRegisterProduct } from '@/hooks/useRegisterProduct';
import type { LabeledAction } from '@/hooks/useToast';
import { formatNumber } from '@/utils/numberFormat';

import { RegisterAllBanner } from './RegisterAllBanner';
import type { ScreenProps } from '../navigation/types';

export function ProductListScreen({ navigation }: ScreenProps<'Products'>): ReactNode {
  const { t } = useTranslation();
  const registerProduct = useRegisterProduct();
  const [searchText, setSearchText] = useState('');
  const [isUnregistered, setIsUnregistered] = useState(false);
  const query = useProductListQuery(searchText, isUnregistered);
  const { registeredCount = 0, unregisteredCount = 0 } = useProductCountsQuery().data ?? {};
  const addAction: LabeledAction = {
    label: t('products.add'),
    onPress: () => navigation.navigate('ProductForm', {}),
  };

  function renderProduct(product: ProductSummary): ReactNode {
    const code = product.productCode;
    if (product.masterPrice !== null) {
      return (
        <ProductRow
          product={product}
          searchText={searchText}
          onPress={() => navigation.navigate('ProductForm', { code })}
        />
      );
    }
    const registerButton = (
      <IconButton
        variant="tonal"
        icon="add"
        label={t('products.registerCode', { code })}
        onPress={() => registerProduct(product)}
      />
    );
    return <ProductRow product={product} searchText={searchText} actions={registerButton} />;
  }

  const toolbar = (
    <>
      <SearchField
        placeholder={t('products.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipScroller>
        <Chip
          role="radio"
          label={`${t('products.registeredFilter')} ${formatNumber(registeredCount)}`}
          isSelected={!isUnregistered}
          onPress={() => setIsUnregistered(false)}
        />
        <Chip
          role="radio"
          label={`${t('products.unregisteredFilter')} ${formatNumber(unregisteredCount)}`}
          isSelected={isUnregistered}
          onPress={() => setIsUnregistered(true)}
        />
      </ChipScroller>
      {isUnregistered && searchText === '' && <RegisterAllBanner unregisteredCount={unregisteredCount} />}
    </>
  );

  return (
    <ScreenLayout
      title={t('products.title')}
      headerActions={<IconButton variant="primary" icon="add" {...addAction} />}
    >
      <ListLayout
        query={query}
        toolbar={toolbar}
        getSections={(products) => toSingleSection(products)}
        getRowKey={(product) => product.productKey}
        renderRow={renderProduct}
        emptyState={
          isUnregistered
            ? { icon: 'checkmark-done-outline', tone: 'success', message: t('products.noneUnregistered') }
            : {
                icon: 'cube-outline',
                message: t('products.empty'),
                action: addAction,
                secondaryAction: {
                  label: t('transfer.importList'),
                  onPress: () => navigation.navigate('Import', { kind: 'products' }),
                },
              }
        }
        onClearFilters={searchText === '' ? undefined : () => setSearchText('')}
      />
    </ScreenLayout>
  );
}
