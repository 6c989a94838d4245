import type { shell as source } from '../en/shell';
import type { Translation } from '../types';

export const shell: Translation<typeof source> = {
  tabs: {
    dashboard: 'ホーム',
    customers: '顧客',
    orders: '受注',
    tasks: 'タスク',
  },
  startupFailed:
    'データを開けませんでした。データは削除されていません。空き容量を確認して、もう一度お試しください。アプリを削除するとデータも消えますのでご注意ください。',
  newerDatabase: 'このデータは新しいバージョンのMeguriで保存されています。アプリを更新してください。',
  unexpectedError: '問題が発生しました。保存済みのデータは失われていません。',
};
