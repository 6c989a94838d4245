import { insertRows } from '@/database/insertRows';
import { buildCustomerKeys } from '@/database/repositories/customers';
import { customers, customFields, customValues } from '@/database/schema';
import type { CustomerStatus } from '@/domain/customer';
import { normalizeSearchText } from '@/domain/searchText';
import { addIsoDays, getDayStart } from '@/utils/isoDate';

import { BRANCH_NAMES, CONTACT_ROLES, CUSTOMER_NOTES, DISTRICTS, SHOP_NAMES } from './customerVocabulary';
import { extendName, type GeneratedCustomer, type GeneratorContext } from './GeneratorContext';
import { getCyclicItem, type Random } from './Random';

interface CustomerProfile {
  status: CustomerStatus;
  /** Days from today to the planned visit. */
  planOffset: number | null;
  inactiveDayCount: number;
}

// The first customers are the same for every seed, so that browser tests and screenshots can refer to them.
const FIXED_PROFILES: CustomerProfile[] = [
  { status: 'ongoing', planOffset: 0, inactiveDayCount: 5 },
  { status: 'ongoing', planOffset: -2, inactiveDayCount: 9 },
  { status: 'prospect', planOffset: 0, inactiveDayCount: 3 },
  { status: 'ongoing', planOffset: null, inactiveDayCount: 48 },
];

function pickProfile(random: Random): CustomerProfile {
  if (random.pickBoolean(0.07)) {
    return { status: 'suspended', planOffset: null, inactiveDayCount: random.pickInteger(70, 200) };
  }
  const status = random.pickBoolean(0.18) ? 'prospect' : 'ongoing';
  if (random.pickBoolean(0.06)) {
    return { status, planOffset: null, inactiveDayCount: random.pickInteger(30, 45) };
  }
  const planOffset = random.pickInteger(0, 20);
  return { status, planOffset, inactiveDayCount: planOffset === 0 ? 5 : 0 };
}

function buildName(customerIndex: number): { name: string; kana: string } {
  const shop = getCyclicItem(SHOP_NAMES, customerIndex);
  const branchIndex = Math.floor(customerIndex / SHOP_NAMES.length) - 1;
  if (branchIndex < 0) return shop;
  const branch = getCyclicItem(BRANCH_NAMES, branchIndex);
  const branchNumber = Math.floor(branchIndex / BRANCH_NAMES.length) + 1;
  return {
    name: `${shop.name} ${branch.name}${branchNumber}号店`,
    kana: shop.kana && `${shop.kana} ${branch.kana}`,
  };
}

function buildCustomer(context: GeneratorContext, customerIndex: number): GeneratedCustomer {
  const { random, today, size } = context;
  const { status, planOffset, inactiveDayCount } = FIXED_PROFILES[customerIndex] ?? pickProfile(random);
  const { name, kana } = buildName(customerIndex);
  const blockNumber = [random.pickInteger(1, 5), random.pickInteger(1, 20), random.pickInteger(1, 9)].join(
    '-',
  );
  const text = {
    name: extendName(context, name),
    kana,
    address: `横浜市${getCyclicItem(DISTRICTS, customerIndex)}${blockNumber}`,
    notes: customerIndex % 3 === 0 ? getCyclicItem(CUSTOMER_NOTES, customerIndex) : null,
  };
  const createdAt = getDayStart(addIsoDays(today, -size.historyDayCount));

  return {
    ...text,
    ...buildCustomerKeys(text),
    id: random.generateId(),
    status,
    // Exchange 000 is not assigned, so these numbers reach nobody.
    phone: `045-000-${String(123 + customerIndex).padStart(4, '0')}`,
    nextVisitDate: planOffset === null ? null : addIsoDays(today, planOffset),
    visitInterval:
      status === 'ongoing'
        ? getCyclicItem(['oneWeek', null, 'twoWeeks', 'oneMonth'] as const, customerIndex)
        : null,
    createdAt,
    updatedAt: createdAt,
    lastContactDate: addIsoDays(today, -inactiveDayCount),
  };
}

async function generateCustomValues(
  { executor, random }: GeneratorContext,
  customerRows: GeneratedCustomer[],
): Promise<void> {
  const roleField = { id: random.generateId(), label: '担当者', type: 'text', position: 0 } as const;
  const seatField = { id: random.generateId(), label: '席数', type: 'number', position: 1 } as const;
  const renewalField = { id: random.generateId(), label: '契約更新日', type: 'date', position: 2 } as const;
  await insertRows(executor, customFields, [roleField, seatField, renewalField]);

  const values = customerRows.flatMap(({ id: customerId }) => [
    { customerId, fieldId: roleField.id, value: random.pickItem(CONTACT_ROLES) },
    ...(random.pickBoolean(0.4)
      ? [{ customerId, fieldId: seatField.id, value: String(random.pickInteger(8, 120)) }]
      : []),
  ]);
  await insertRows(
    executor,
    customValues,
    values.map((row) => ({ ...row, searchKey: normalizeSearchText(row.value) })),
  );
}

export async function generateCustomers(context: GeneratorContext): Promise<GeneratedCustomer[]> {
  const customerRows = Array.from({ length: context.size.customerCount }, (_, customerIndex) =>
    buildCustomer(context, customerIndex),
  );
  await insertRows(context.executor, customers, customerRows);
  await generateCustomValues(context, customerRows);
  return customerRows;
}
