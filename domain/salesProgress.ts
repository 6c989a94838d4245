import Big from 'big.js';
import { z } from 'zod';

import { MAX_ORDER_TOTAL } from '@/constants/limits';

import { createYenSchema } from './yenInput';

export interface SalesTotals {
  saleCount: number;
  returnCount: number;
  /** The sum of the returns, as a positive amount. */
  returnAmount: number;
  netSales: number;
}

export const EMPTY_SALES_TOTALS: SalesTotals = { saleCount: 0, returnCount: 0, returnAmount: 0, netSales: 0 };

/** Every value is null without a target. */
export interface TargetProgress {
  target: number | null;
  /** A percentage. It is not clamped, so it may be negative or above 100. */
  achievementRate: number | null;
  /** 0 once the target is reached. */
  remainingAmount: number | null;
}

/** A typed target. Blank text gives 0, which is no target. */
export const targetAmountSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(createYenSchema(MAX_ORDER_TOTAL, 'progress.targetTooLarge'));

/** Returns `amount` ÷ `baseAmount` × 100 to one decimal, half up, or null unless `baseAmount` is positive. */
export function calculatePercentage(amount: number, baseAmount: number): number | null {
  if (baseAmount <= 0) return null;
  return new Big(amount).times(100).div(baseAmount).round(1, Big.roundHalfUp).toNumber();
}

export function calculateTargetProgress(netSales: number, target: number | null): TargetProgress {
  if (target === null) return { target, achievementRate: null, remainingAmount: null };
  return {
    target,
    achievementRate: calculatePercentage(netSales, target),
    remainingAmount: Math.max(target - netSales, 0),
  };
}
