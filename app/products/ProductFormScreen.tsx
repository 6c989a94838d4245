import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms/TextField';
import { FormLayout, useCloseForm } from '@/components/layout/FormLayout';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { Button } from '@/components/ui/Button';
import { useDatabase } from '@/contexts/DatabaseContext';
import {
  deleteProduct,
  findProduct,
  insertProductIfAbsent,
  saveProduct,
} from '@/database/repositories/products';
import type { Product } from '@/database/schema';
import { withMessage } from '@/domain/fieldSchemas';
import { productSchema } from '@/domain/product';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import { useToast } from '@/hooks/useToast';
import { useUndoableMutation } from '@/hooks/useUndoableMutation';

import type { ScreenProps } from '../navigation/types';

function DeleteProductButton({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const deleteMutation = useUndoableMutation({
    write: deleteProduct,
    undo: insertProductIfAbsent,
    successMessage: t('products.deleted'),
    onSuccess: useCloseForm(),
  });
  return (
    <Button
      variant="dangerSurface"
      label={t('products.delete')}
      isBusy={deleteMutation.isPending}
      onPress={() => deleteMutation.mutate(code)}
    />
  );
}

function ProductForm({ product }: { product?: Product }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showSuccess } = useToast();
  const saveMutation = useDatabaseMutation(saveProduct, () => showSuccess(t('products.saved')));

  async function isCodeAvailable(code: string): Promise<boolean> {
    // If this read fails, the save proceeds and reports the failure; the primary key still rejects a duplicate.
    const existingProduct = await database
      .runRead((executor) => findProduct(executor, code))
      .catch(() => null);
    return existingProduct === null || existingProduct.codeKey === product?.codeKey;
  }

  const codeSchema = productSchema.shape.code.refine(
    isCodeAvailable,
    withMessage('products.errors.duplicateCode'),
  );
  const form = useForm({
    resolver: zodResolver(productSchema.extend({ code: codeSchema })),
    defaultValues: {
      code: product?.code ?? '',
      name: product?.name ?? '',
      unitPrice: String(product?.unitPrice ?? ''),
    },
  });

  return (
    <FormLayout
      title={product ? t('products.edit') : t('products.add')}
      form={form}
      draftKey={product ? `product:edit:${product.codeKey}` : 'product:new'}
      onSubmit={(input) => saveMutation.mutateAsync({ ...input, previousCode: product?.code })}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('products.fields.code')}
        autoCapitalize="characters"
        autoFocus={!product}
      />
      <TextField control={form.control} name="name" label={t('products.fields.name')} />
      <TextField
        control={form.control}
        name="unitPrice"
        label={t('products.fields.unitPrice')}
        hint={product && t('products.editHint')}
        placeholder="¥"
        keyboardType="number-pad"
      />
      {product && <DeleteProductButton code={product.code} />}
    </FormLayout>
  );
}

function ExistingProductForm({ code }: { code: string }): ReactNode {
  const query = useDatabaseSnapshot((executor) => findProduct(executor, code));
  return <RecordBoundary query={query}>{(product) => <ProductForm product={product} />}</RecordBoundary>;
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactNode {
  const { code } = route.params;
  return code === undefined ? <ProductForm /> : <ExistingProductForm code={code} />;
}
