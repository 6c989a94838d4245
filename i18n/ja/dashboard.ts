import type { dashboard as source } from '../en/dashboard';
import type { Translation } from '../types';

export const dashboard: Translation<typeof source> = {
  welcomeTitle: 'Meguriへようこそ',
  welcomeMessage: '訪問も受注も、このスマホひとつで。',
  addFirstCustomer: '最初の顧客を追加',
  followUps: '今日のフォロー',
  noFollowUps: '今日の訪問予定はありません。',
  needsAction: '要対応',
  needsActionRule_one: '{{count, number}}日以上、活動の記録がない顧客',
  needsActionRule_other: '{{count, number}}日以上、活動の記録がない顧客',
  noneNeedAction: '対応が必要な顧客はいません。',
  tools: 'ツール',
  shortcuts: {
    progress: '売上進捗',
    activities: '活動履歴',
    actionLists: '行動リスト',
    report: '日報',
    handbook: 'ハンドブック',
    knowledge: 'ナレッジ',
    products: '商品マスタ',
    taskStats: 'タスク統計',
  },
};
