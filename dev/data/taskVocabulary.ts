import type { Task } from '@/database/schema';

export const TASK_CATEGORIES = [
  { name: '見積', titles: ['見積書を送る', '年間契約の見積もりを作る', '単価を本社に確認する'] },
  { name: '集金', titles: ['請求書を届ける', '入金を確認する', '領収書を渡す'] },
  { name: '連絡', titles: ['納品日を連絡する', '欠品の入荷予定を伝える', '試食の感想を聞く'] },
  { name: '資料作成', titles: ['新商品のチラシを用意する', '棚割りの案を作る', '商品規格書を送る'] },
];

interface SampleTask extends Pick<Task, 'title'>, Partial<Pick<Task, 'priority' | 'important' | 'repeat'>> {
  due?: { dayOffset: number; hour: number };
  customerIndex?: number;
  categoryIndex?: number;
  hasReminder?: boolean;
}

/** The same for every seed, so that each group is populated and screenshots can refer to the titles. */
export const SAMPLE_OPEN_TASKS: SampleTask[] = [
  {
    title: '見積書を再送する',
    due: { dayOffset: -1, hour: 17 },
    customerIndex: 3,
    categoryIndex: 0,
    priority: 'high',
    important: true,
  },
  {
    title: '先月分の集金',
    due: { dayOffset: 0, hour: 14 },
    customerIndex: 4,
    categoryIndex: 1,
    hasReminder: true,
  },
  { title: 'サンプルを手配する', due: { dayOffset: 0, hour: 18 }, customerIndex: 0 },
  {
    title: '価格改定のご案内',
    due: { dayOffset: 1, hour: 10 },
    customerIndex: 1,
    categoryIndex: 2,
    important: true,
  },
  { title: '経費を精算する', due: { dayOffset: 6, hour: 9 }, repeat: 'monthly' },
  { title: '季節のギフトの提案書を作る', customerIndex: 0, categoryIndex: 3, priority: 'low' },
];
