import { insertRows } from '@/database/insertRows';
import { activities, type Activity } from '@/database/schema';
import type { ActivityType } from '@/domain/activity';
import { normalizeSearchText } from '@/domain/searchText';
import { parseIsoDate } from '@/utils/isoDate';
import { addMinutes } from 'date-fns/addMinutes';
import { min as getEarliestDate } from 'date-fns/min';

import type { GeneratedCustomer, GeneratorContext } from './GeneratorContext';
import { getCyclicItem } from './Random';

const WORKDAY_START_MINUTE = 8 * 60 + 30;
const WORKDAY_MINUTE_COUNT = 9 * 60;

const OPENING_SENTENCES: Record<ActivityType, string[]> = {
  visit: [
    '定期訪問。棚の在庫を確認し、不足分を補充した。',
    '新しいドレッシングの試食が好評。数量を増やしたいとのこと。',
    '納品に立ち会い。先週分の伝票を確認していただいた。',
    '店長が不在のため、副店長に新しいカタログをお渡し。',
    '週末の宴会用に追加注文をいただいた。',
  ],
  proposal: [
    '季節のギフトの見積書をお渡し。',
    '減塩しょうゆへの切り替えを提案。サンプルを2本お渡し。',
    'ランチの新メニュー向けに白だしを提案した。',
  ],
  negotiation: [
    '価格改定について説明。来月からの適用で了承を得た。',
    '年間契約の条件を相談。数量しだいで再見積もり。',
  ],
  call: [
    '納品時間を8時に変更したいと連絡あり。',
    '欠品のおわびと、代替品のご案内。',
    '次回の訪問日時を電話で確認した。',
  ],
  other: ['請求書の再発行を本社に依頼。', '展示会の招待状を郵送した。'],
};

const FOLLOWING_SENTENCES = [
  '次回はサンプルを持参する。',
  '近くに競合店ができ、平日の客足がやや落ちている。',
  'ごま油は在庫が多いため、今回は見送り。',
  '来月のメニュー替えに向けて、相談したいとのこと。',
  'テイクアウト用の小袋タイプに関心あり。',
];

function buildContent({ random, name }: GeneratorContext, type: ActivityType): string {
  // Four further sentences bring the content of the benchmark data sets to about 100 characters.
  const followingCount = name === 'sample' ? random.pickInteger(0, 1) : 4;
  const followingSentences = Array.from({ length: followingCount }, () =>
    random.pickItem(FOLLOWING_SENTENCES),
  );
  return random.pickItem(OPENING_SENTENCES[type]) + followingSentences.join('');
}

export async function generateActivities(
  context: GeneratorContext,
  customers: GeneratedCustomer[],
): Promise<void> {
  const { random, workDates, size, now } = context;
  const rows: Activity[] = [];

  for (const [dateIndex, date] of workDates.entries()) {
    const candidates = customers.filter((customer) => customer.lastContactDate >= date);
    const dayCount = Math.round((size.activityCount * (dateIndex + 1)) / workDates.length) - rows.length;
    const firstCandidateIndex = rows.length + random.pickInteger(0, 2);

    for (let slotIndex = 0; slotIndex < dayCount && candidates.length > 0; slotIndex += 1) {
      const type = random.pickBoolean(0.7)
        ? 'visit'
        : random.pickItem(['proposal', 'negotiation', 'call', 'call', 'other'] as const);
      const minute =
        WORKDAY_START_MINUTE +
        Math.floor((WORKDAY_MINUTE_COUNT * slotIndex) / dayCount) +
        random.pickInteger(0, 25);
      const content = buildContent(context, type);
      rows.push({
        id: random.generateId(),
        // Consecutive indexes visit every customer in turn, as a route does.
        customerId: getCyclicItem(candidates, firstCandidateIndex + slotIndex).id,
        type,
        occurredAt: getEarliestDate([addMinutes(parseIsoDate(date), minute), now]).toISOString(),
        content,
        nextVisitDate: null,
        searchKey: normalizeSearchText(content),
      });
    }
  }
  await insertRows(context.executor, activities, rows);
}
