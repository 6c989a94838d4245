import { MAX_UNIT_PRICE } from '@/constants/limits';
import { formatYen } from '@/utils/numberFormat';

import type { products as source } from '../en/products';
import type { Translation } from '../types';

export const products: Translation<typeof source> = {
  title: '商品マスタ',
  add: '商品を追加',
  edit: '商品を編集',
  delete: '商品を削除',
  saved: '商品を保存しました',
  deleted: '商品を削除しました',
  searchPlaceholder: '商品コード・商品名で検索',
  empty: '商品はまだ登録されていません。',
  fields: { code: '商品コード', name: '商品名', unitPrice: '単価' },
  editHint: 'ここで変更しても、保存済みの受注は変わりません。',
  registeredFilter: '登録済み',
  unregisteredFilter: '未登録',
  unregisteredBadge: '未登録',
  unregisteredNotice_one: 'マスタにないコードが{{count, number}}件',
  unregisteredNotice_other: 'マスタにないコードが{{count, number}}件',
  noneUnregistered: '未登録の商品はありません。',
  register: 'マスタに追加',
  registerCode: '{{code}}をマスタに追加',
  registerAll: 'すべて追加',
  registered_one: '{{count, number}}件をマスタに追加しました',
  registered_other: '{{count, number}}件をマスタに追加しました',
  masterPrice: 'マスタ {{price}}',
  choose: '商品を選択',
  enterNew: '新しい商品を入力',
  noSuggestions: '受注した商品は、次回からここに表示されます。',
  suggestionHint: '入力すると、ここに候補が表示されます。',
  errors: {
    duplicateCode: 'この商品コードはすでに登録されています。',
    unitPriceTooLarge: `単価は${formatYen(MAX_UNIT_PRICE)}までです。`,
  },
};
