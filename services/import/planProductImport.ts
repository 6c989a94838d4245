import type { TFunction } from 'i18next';

import type { Database } from '@/database/Database';
import { listProductCodeKeys, upsertProducts } from '@/database/repositories/productTransfer';
import { normalizeProductCode, productSchema, type ProductInput } from '@/domain/product';
import { processInChunks } from '@/utils/processInChunks';

import { defineAliases, type ColumnAliases, type FieldTarget } from './columnMapping';
import {
  IMPORT_CHUNK_SIZE,
  listValuesToWrite,
  type ImportPlan,
  type ImportRequest,
  type PlannedRecord,
  type PlanningContext,
} from './ImportPlan';
import { readRecords, toSingleLine, type MappedRow } from './readRecords';
import { RowError, validateRecord } from './RowError';

// Excel saves a 13-digit barcode as 4.90123E+12, which loses its last digits.
const ROUNDED_NUMBER_PATTERN = /^\d(\.\d+)?E\+\d+$/;

// 12.000 is twelve yen in a Japanese spreadsheet and twelve thousand in a European one.
const AMBIGUOUS_PRICE_PATTERN = /^\D*\d{1,3}\.000\D*$/;

export const PRODUCT_ALIASES: ColumnAliases = [
  defineAliases(
    'productCode',
    '商品コード 商品CD 品番 商品番号 品目コード 製品コード 型番 コード productcode itemcode sku code JANコード JAN',
  ),
  defineAliases(
    'productName',
    '商品名 商品名称 品名 品目名 製品名 名称 商品 productname itemname name product item',
  ),
  defineAliases('productName', '規格'),
  defineAliases(
    'unitPrice',
    '単価 単価(円) 販売単価 売上単価 卸単価 卸価格 税抜単価 単価(税抜) 標準単価 販売価格 売価 価格 定価 unitprice price',
  ),
];

function readProductRow(row: MappedRow, t: TFunction): ProductInput {
  function readText(target: FieldTarget): string {
    return row.getCells(target).map(toSingleLine).join(' ');
  }

  const values = {
    code: readText('productCode'),
    name: readText('productName'),
    unitPrice: readText('unitPrice'),
  };
  if (ROUNDED_NUMBER_PATTERN.test(values.code)) {
    throw new RowError(t('transfer.issues.roundedCode', { code: values.code }));
  }
  if (AMBIGUOUS_PRICE_PATTERN.test(values.unitPrice)) {
    throw new RowError(t('transfer.issues.ambiguousPrice', { price: values.unitPrice }));
  }
  return validateRecord(productSchema, values, t, { code: 'productCode', name: 'productName' });
}

/** A product has no notes to keep a difference in, so a conflicting row is rejected. */
function mergeRepeatedProduct(
  first: PlannedRecord<ProductInput>,
  repeat: ProductInput,
  t: TFunction,
): ProductInput {
  if (repeat.name === first.value.name && repeat.unitPrice === first.value.unitPrice) return first.value;
  throw new RowError(t('transfer.issues.conflictingProduct', { rowNumber: first.rowNumber }));
}

/** Reads `request` and compares its codes with the product master. Nothing is written until `write` is called. */
export async function planProductImport(
  database: Database,
  request: ImportRequest,
  context: PlanningContext,
): Promise<ImportPlan<ProductInput>> {
  const storedCodeKeys = new Set(await database.runRead(listProductCodeKeys));
  const { recordsByKey, ...outcome } = await readRecords<ProductInput>(
    request,
    {
      aliases: PRODUCT_ALIASES,
      readRow: (row) => readProductRow(row, context.t),
      getKey: (product) => normalizeProductCode(product.code),
      mergeRepeat: (first, repeat) => mergeRepeatedProduct(first, repeat, context.t),
    },
    context,
  );

  const plan: ImportPlan<ProductInput> = {
    ...outcome,
    newRecords: [],
    existingRecords: [],
    write: (executor, onProgress) =>
      processInChunks(
        listValuesToWrite(plan, request),
        IMPORT_CHUNK_SIZE,
        (chunk) => upsertProducts(executor, chunk),
        onProgress,
      ),
  };
  for (const [codeKey, record] of recordsByKey) {
    (storedCodeKeys.has(codeKey) ? plan.existingRecords : plan.newRecords).push(record);
  }
  return plan;
}
