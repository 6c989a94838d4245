import type { knowledge as source } from '../en/knowledge';
import type { Translation } from '../types';

export const knowledge: Translation<typeof source> = {
  title: 'ナレッジ',
  searchPlaceholder: 'タイトル・本文で検索',
  empty: '商品情報や営業のコツ、\nよくある質問をまとめておけます。',
  add: 'ナレッジを追加',
  edit: 'ナレッジを編集',
  delete: 'ナレッジを削除',
  deleted: 'ナレッジを削除しました',
  updatedOn: '{{date}} 更新',
  copyBody: '本文をコピー',
  copied: '本文をコピーしました',
  noBody: '本文はまだありません。「編集」から入力できます。',
  fields: { title: 'タイトル', category: 'カテゴリ', body: '本文' },
  placeholders: {
    title: 'テーマや質問',
    category: '商品情報、営業ノウハウ など',
    body: '商談中にすぐ確認したいこと',
  },
};
