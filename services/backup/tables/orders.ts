import { buildProductRow } from '@/database/repositories/products';
import { customers, orderLines, orders, products, salesTargets } from '@/database/schema';
import { ORDER_KINDS } from '@/domain/order';
import { calculateLineAmount } from '@/domain/orderAmount';
import { normalizeProductCode } from '@/domain/product';

import { defineBackupTable } from '../BackupTable';
import { unescapeText } from '../cellEscapes';
import {
  allowValues,
  DATE,
  DATE_TIME,
  ID,
  POSITION,
  POSITIVE_AMOUNT,
  QUANTITY,
  referToTable,
  REQUIRED_TEXT,
  TEXT,
  UNIT_PRICE,
} from '../columnRules';

export const ORDER_BACKUP_TABLES = [
  defineBackupTable(orders, {
    columns: {
      id: ID,
      customerId: referToTable(customers),
      date: DATE,
      kind: allowValues(ORDER_KINDS),
      note: TEXT,
      createdAt: DATE_TIME,
    },
    // `rebuildDerivedOrderData` sets the total once the lines are inserted.
    deriveColumns: () => ({ total: 0 }),
  }),
  defineBackupTable(orderLines, {
    columns: {
      id: ID,
      orderId: referToTable(orders),
      position: POSITION,
      productCode: TEXT,
      productName: TEXT,
      description: TEXT,
      quantity: QUANTITY,
      unitPrice: UNIT_PRICE,
    },
    deriveColumns: ({ quantity, unitPrice }) => ({ amount: calculateLineAmount(quantity, unitPrice) }),
  }),
  defineBackupTable(products, {
    columns: { code: REQUIRED_TEXT, name: REQUIRED_TEXT, unitPrice: UNIT_PRICE },
    getKey: ([code = '']) => normalizeProductCode(unescapeText(code)),
    deriveColumns: buildProductRow,
  }),
  defineBackupTable(salesTargets, {
    columns: { periodStart: DATE, amount: POSITIVE_AMOUNT },
  }),
];
