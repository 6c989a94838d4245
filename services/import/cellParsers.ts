import type { CustomerStatus } from '@/domain/customer';
import { isoDateSchema } from '@/domain/fieldSchemas';
import { isValidPhoneNumber, normalizePhoneNumber } from '@/domain/phoneNumber';
import { normalizeSearchText } from '@/domain/searchText';
import type { VisitInterval } from '@/domain/visitPlan';
import type { IsoDate } from '@/utils/isoDate';

// Every parser in this file returns null for text that it does not recognize.

const STATUS_ALIASES: [CustomerStatus, string[]][] = [
  ['ongoing', ['取引中', '継続', '継続中', '既存', '既存客', '既存顧客', 'ongoing', 'active']],
  ['prospect', ['見込み', '見込', '見込み客', '見込客', 'prospect', 'lead']],
  ['suspended', ['休止', '休止中', '休眠', '停止', '取引停止', 'suspended', 'inactive']],
];

const INTERVAL_ALIASES: [VisitInterval, string[]][] = [
  ['oneWeek', ['毎週', '週1回', 'weekly', '1 week']],
  ['twoWeeks', ['2週ごと', '隔週', 'biweekly', '2 weeks']],
  ['fourWeeks', ['4週ごと', '4 weeks']],
  ['oneMonth', ['毎月', '月1回', 'monthly', '1 month']],
];

// The year must come first: 01/02/2027 is January in one country and February in another.
const SEPARATED_DATE_PATTERN = /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?(\(.\))?( \d{1,2}:\d\d(:\d\d)?)?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;

function createAliasParser<Value>(aliases: [Value, string[]][]): (text: string) => Value | null {
  const valuesByKey = new Map(
    aliases.flatMap(([value, names]) => names.map((name) => [normalizeSearchText(name), value] as const)),
  );
  return (text) => valuesByKey.get(normalizeSearchText(text)) ?? null;
}

export const parseStatusCell = createAliasParser(STATUS_ALIASES);
export const parseIntervalCell = createAliasParser(INTERVAL_ALIASES);

export function parsePhoneCell(text: string): string | null {
  const phoneNumber = normalizePhoneNumber(text);
  return isValidPhoneNumber(phoneNumber) ? phoneNumber : null;
}

export function parseDateCell(text: string): IsoDate | null {
  const asciiText = text.normalize('NFKC');
  const [, year, month = '', day = ''] =
    SEPARATED_DATE_PATTERN.exec(asciiText) ?? COMPACT_DATE_PATTERN.exec(asciiText) ?? [];
  return isoDateSchema.safeParse(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null;
}
