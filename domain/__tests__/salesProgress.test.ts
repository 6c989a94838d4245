import { calculatePercentage, calculateTargetProgress, targetAmountSchema } from '../salesProgress';

test.each([
  [45_000, 100_000, 45],
  [28_750, 100_000, 28.8],
  [-1200, 100_000, -1.2],
  [100, 0, null],
  [100, -50, null],
])('%d of %d is %s percent', (amount, baseAmount, expected) => {
  expect(calculatePercentage(amount, baseAmount)).toBe(expected);
});

test('a result above the target has a rate above 100 and no remaining amount', () => {
  expect(calculateTargetProgress(150, 100)).toEqual({
    target: 100,
    achievementRate: 150,
    remainingAmount: 0,
  });
});

test('a blank target is 0', () => {
  expect(targetAmountSchema.parse(' ')).toBe(0);
});
