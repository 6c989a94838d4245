import type { settings as source } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof source> = {
  title: '設定',
  sales: '営業',
  data: 'データ',
  general: '一般',
  inactivityDays: '要対応までの日数',
  inactivityDaysLabel: '活動がない日数',
  inactivityDaysHint: 'この日数のあいだ活動がない顧客を「要対応」に表示します。',
  customFields: '顧客のカスタム項目',
  language: '言語',
  languages: {
    system: '端末の設定に合わせる',
    ja: '日本語',
    en: 'English',
  },
};
