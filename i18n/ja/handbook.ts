import { MAX_DOCUMENT_BYTES, MAX_DOCUMENT_COUNT } from '@/constants/limits';

import type { handbook as source } from '../en/handbook';
import type { Translation } from '../types';

export const handbook: Translation<typeof source> = {
  title: 'ハンドブック',
  searchPlaceholder: '資料名・顧客名・カテゴリで検索',
  capacity: `{{documentCount}} / ${MAX_DOCUMENT_COUNT}件`,
  capacityLabel: '保存している資料の数',
  categories: { card: '名刺', photo: '写真', quote: '見積書', other: 'その他' },
  fields: { title: '資料名', category: 'カテゴリ' },
  empty: '名刺や見積書を入れておけば、\n圏外でもすぐに見られます。',
  emptyForCustomer: 'この顧客の資料はまだありません。',
  add: '資料を追加',
  added: '資料を追加しました',
  addedOn: '{{date}} 追加',
  edit: '資料を編集',
  takePhoto: 'カメラで撮影',
  pickPhoto: '写真から選ぶ',
  pickFile: 'ファイルから選ぶ',
  photoTitle: '{{date}}の写真',
  limitReached: `ローカル版の資料は${MAX_DOCUMENT_COUNT}件までです。`,
  tooLarge: `ファイルが大きすぎます。資料は1件${MAX_DOCUMENT_BYTES / 1024 ** 2}MBまでです。`,
  pickFailed: 'ファイルを読み込めませんでした。もう一度試すか、別のファイルを選んでください。',
  cameraDeniedTitle: 'カメラを使用できません',
  cameraDeniedMessage:
    '撮影するには、端末の設定でMeguriにカメラの使用を許可してください。写真やファイルからの追加は、このまま使えます。',
  fileMissing: 'ファイルなし',
  fileMissingMessage:
    'ファイルが見つかりません。\nバックアップから復元するか、\n削除して追加し直してください。',
  opensExternally: 'このファイルは他のアプリで開きます。',
  previewFailed: 'このファイルを表示できませんでした。',
  openFile: '他のアプリで開く',
  shareFailed: '共有できませんでした。空き容量を確認して、もう一度お試しください。',
  zoomIn: '拡大',
  zoomOut: '全体を表示',
  delete: '資料を削除',
  deleteTitle: '「{{title}}」を削除しますか？',
  deleteMessage: 'ハンドブックからファイルが削除されます。\n元には戻せません。',
  deleted: '資料を削除しました',
};
