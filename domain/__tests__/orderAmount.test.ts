import fc from 'fast-check';

import { MAX_UNIT_PRICE } from '@/constants/limits';

import { calculateLineAmount, calculateOrderTotal } from '../orderAmount';

test.each([
  ['3', 1200, 3600],
  ['0.7', 325, 228],
  ['1.15', 50, 58],
  ['4.35', 330, 1436],
  ['1.005', 100, 101],
])('%s × %d is %d', (quantity, unitPrice, expected) => {
  expect(calculateLineAmount(quantity, unitPrice)).toBe(expected);
});

test('agrees with integer arithmetic over the whole input range', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 999_999_999 }),
    fc.nat(MAX_UNIT_PRICE),
    (thousandths, unitPrice) => {
      const expected = Number((BigInt(thousandths) * BigInt(unitPrice) + 500n) / 1000n);

      expect(calculateLineAmount((thousandths / 1000).toFixed(3), unitPrice)).toBe(expected);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('rounds each line before adding it to the total', () => {
  const line = { quantity: '0.5', unitPrice: 101 };

  expect(calculateOrderTotal([line, line])).toBe(102);
});
