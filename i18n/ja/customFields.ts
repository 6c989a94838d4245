import type { customFields as source } from '../en/customFields';
import type { Translation } from '../types';

export const customFields: Translation<typeof source> = {
  title: 'カスタム項目',
  empty: '担当者名や定休日など、\n独自の項目を追加できます。',
  add: '項目を追加',
  edit: '項目を編集',
  label: '項目名',
  type: '種類',
  types: {
    text: 'テキスト',
    number: '数値',
    date: '日付',
  },
  typeLocked: '入力済みの値があるため、種類は変更できません。',
  duplicateLabel: '同じ名前の項目があります。',
  valueCount_one: '入力済み {{count, number}}件',
  valueCount_other: '入力済み {{count, number}}件',
  delete: '項目を削除',
  deleteTitle: '「{{label}}」を削除しますか？',
  deleteMessage_one: '入力済みの値{{count, number}}件も削除されます。元には戻せません。',
  deleteMessage_other: '入力済みの値{{count, number}}件も削除されます。元には戻せません。',
};
