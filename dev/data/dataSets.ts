/** `limits` is a small set with 100-character names and ten-digit amounts, for layout checks. */
export const DATA_SET_NAMES = ['empty', 'sample', 'limits', 'typical', 'large'] as const;
export type DataSetName = (typeof DATA_SET_NAMES)[number];

export interface DataSetSize {
  historyDayCount: number;
  customerCount: number;
  activityCount: number;
  /** An order has four lines on average. */
  orderCount: number;
  taskCount: number;
  productCount: number;
}

export const DATA_SET_SIZES: Record<Exclude<DataSetName, 'empty'>, DataSetSize> = {
  sample: {
    historyDayCount: 426,
    customerCount: 60,
    activityCount: 2400,
    orderCount: 1600,
    taskCount: 40,
    productCount: 36,
  },
  limits: {
    historyDayCount: 426,
    customerCount: 8,
    activityCount: 60,
    orderCount: 120,
    taskCount: 12,
    productCount: 8,
  },
  typical: {
    historyDayCount: 1095,
    customerCount: 500,
    activityCount: 10_000,
    orderCount: 6000,
    taskCount: 2000,
    productCount: 500,
  },
  large: {
    historyDayCount: 1095,
    customerCount: 5000,
    activityCount: 100_000,
    orderCount: 60_000,
    taskCount: 20_000,
    productCount: 5000,
  },
};
