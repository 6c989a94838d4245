import type { activities as source } from '../en/activities';
import type { Translation } from '../types';

export const activities: Translation<typeof source> = {
  title: '活動履歴',
  log: '活動を記録',
  logVisitTo: '{{name}}への訪問を記録',
  edit: '活動を編集',
  empty: '活動の記録はまだありません。',
  searchPlaceholder: '内容・顧客名で検索',
  types: {
    visit: '訪問',
    proposal: '提案',
    negotiation: '商談',
    call: '電話',
    other: 'その他',
  },
  fields: {
    type: '種類',
    occurredAt: '日時',
    content: '内容',
  },
  contentPlaceholder: '話した内容や、次にやること',
  previousNote: '前回：{{content}}',
  intervals: {
    oneWeek: '1週間後',
    twoWeeks: '2週間後',
    fourWeeks: '4週間後',
    oneMonth: '1か月後',
  },
  nextDay: '翌日',
  futureDate: '今日以前の日時を選んでください。予定は「次回訪問日」に入力します。',
  saved: '活動を記録しました',
  delete: '活動を削除',
  deleted: '活動を削除しました',
  callOffer: {
    title: 'この電話を記録しますか？',
    accept: '電話を記録',
    dismiss: '記録しない',
  },
};
