import {
  MAX_DAY_COUNT_SETTING,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_DIGIT_COUNT,
  MAX_SHORT_TEXT_LENGTH,
} from '@/constants/limits';
import { formatNumber } from '@/utils/numberFormat';

import type { validation as source } from '../en/validation';
import type { Translation } from '../types';

export const validation: Translation<typeof source> = {
  required: '入力してください。',
  customerRequired: '顧客を選択してください。',
  nameTooLong: `${MAX_NAME_LENGTH}文字以内で入力してください。`,
  shortTextTooLong: `${MAX_SHORT_TEXT_LENGTH}文字以内で入力してください。`,
  longTextTooLong: `${formatNumber(MAX_LONG_TEXT_LENGTH)}文字以内で入力してください。`,
  invalidPhone: `数字と「+」「-」のみ、${MAX_PHONE_DIGIT_COUNT}桁以内で入力してください。`,
  invalidNumber: '数値を入力してください。',
  invalidDate: '正しい日付を入力してください。',
  invalidDayCount: `1〜${MAX_DAY_COUNT_SETTING}の整数を入力してください。`,
};
