import type { schedule as source } from '../en/schedule';
import type { Translation } from '../types';

export const schedule: Translation<typeof source> = {
  title: '予定',
  previousWeek: '前の週',
  nextWeek: '次の週',
  dayCaptions: {
    planned: '{{customerCount, number}}件',
    overdue: '残{{customerCount, number}}件',
    visited: '✓ {{customerCount, number}}',
  },
  counts: {
    planned: '訪問予定 {{customerCount, number}}件',
    overdue: '予定超過 {{customerCount, number}}件',
    visited: '訪問済み {{customerCount, number}}件',
    remaining: '残り{{customerCount, number}}件',
  },
  progress: '今日の訪問の進捗',
  allVisited: 'すべて訪問しました',
  sections: {
    plannedCustomers: '訪問予定',
    overdueCustomers: '予定超過',
    dueTasks: 'この日が期限のタスク',
    overdueTasks: '期限切れのタスク',
    visitedCustomers: '訪問済み',
  },
  showMore: 'さらに表示（残り{{hiddenCount, number}}件）',
  empty: 'この日の予定はありません。',
  emptyPast: 'この日の訪問記録はありません。',
  planVisit: '予定を追加',
  pickerTitle: '{{date}}に訪問する顧客',
  menuFor: '{{name}}のその他の操作',
  addOrderFor: '{{name}}の受注を入力',
  logVisit: '訪問を記録',
  postpone: '訪問を延期',
  planNextVisit: '次回訪問日を決める',
};
