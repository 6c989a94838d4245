import type { search as source } from '../en/search';
import type { Translation } from '../types';

export const search: Translation<typeof source> = {
  title: '検索',
  placeholder: 'まとめて検索',
  prompt: '顧客、活動の内容、受注した商品、タスク、資料、ナレッジをまとめて探せます。',
  allResults: 'すべての結果',
  groups: {
    customers: '顧客',
    activities: '活動',
    orders: '受注商品',
    tasks: 'タスク',
    documents: '資料',
    knowledge: 'ナレッジ',
  },
};
