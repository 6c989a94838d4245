import {
  MAX_DAY_COUNT_SETTING,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_DIGIT_COUNT,
  MAX_SHORT_TEXT_LENGTH,
} from '@/constants/limits';
import { formatNumber } from '@/utils/numberFormat';

export const validation = {
  required: 'This is required.',
  customerRequired: 'Choose a customer.',
  nameTooLong: `Use at most ${MAX_NAME_LENGTH} characters.`,
  shortTextTooLong: `Use at most ${MAX_SHORT_TEXT_LENGTH} characters.`,
  longTextTooLong: `Use at most ${formatNumber(MAX_LONG_TEXT_LENGTH)} characters.`,
  invalidPhone: `Use only digits, + and -, up to ${MAX_PHONE_DIGIT_COUNT} digits.`,
  invalidNumber: 'Enter a number.',
  invalidDate: 'Enter a valid date.',
  invalidDayCount: `Enter a whole number from 1 to ${MAX_DAY_COUNT_SETTING}.`,
};
