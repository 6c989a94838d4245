import { MAX_ORDER_TOTAL } from '@/constants/limits';
import { formatYen } from '@/utils/numberFormat';

import type { progress as source } from '../en/progress';
import type { Translation } from '../types';

export const progress: Translation<typeof source> = {
  title: '売上進捗',
  periodTitle: '{{month}}度',
  previousPeriod: '前の期間',
  nextPeriod: '次の期間',
  daysLeft_one: '残り{{count, number}}日',
  daysLeft_other: '残り{{count, number}}日',
  periodEnded: '締め済み',
  periodNotStarted: '開始前',
  netSales: '純売上',
  achievementRate: '達成率',
  orderCount_one: '受注 {{count, number}}件',
  orderCount_other: '受注 {{count, number}}件',
  returnCount_one: '返品 {{count, number}}件',
  returnCount_other: '返品 {{count, number}}件',
  target: '目標',
  targetAmount: '目標 {{amount}}',
  noTarget: '目標なし',
  remainingAmount: 'あと {{amount}}',
  targetReached: '目標達成',
  editTarget: '目標を変更',
  targetHint: '{{period}}の目標です。空欄なら設定しません。',
  usePreviousTarget: '前回と同じ目標 {{amount}}',
  targetTooLarge: `目標は${formatYen(MAX_ORDER_TOTAL)}までです。`,
  previousYear: '前年同期',
  previousYearDates: '{{period}}との比較',
  difference: '差額',
  ratio: '前年比',
  dailySales: '日別売上',
  lists: { ranking: '顧客別ランキング', withoutSales: '受注なし' },
  emptyLists: {
    ranking: 'この期間の受注はありません。',
    withoutSales: 'この期間に受注のない顧客はいません。',
  },
  lastVisit: '前回訪問 {{date}}',
  shareFailed: '共有できませんでした。もう一度お試しください。',
  setup: {
    both: '締め日と目標を設定',
    closingDay: '締め日を設定',
    target: '目標を設定',
  },
  closingDay: {
    title: '締め日',
    monthEnd: '月末',
    earlier: '1日早める',
    later: '1日遅らせる',
    preview: '今月度：{{period}}',
  },
};
