import type { Language } from '@/constants/languages';
import type { Database } from '@/database/Database';
import { deleteCustomer } from '@/database/repositories/customers';
import { getDailyReport } from '@/database/repositories/dailyReport';
import { saveSalesTarget } from '@/database/repositories/salesTargets';
import { setTaskArchived } from '@/database/repositories/tasks';
import { getSalesPeriod } from '@/domain/salesPeriod';
import { createTranslator } from '@/i18n/createTranslator';
import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { saveTestOrder } from '@/test/builders/orders';
import { saveTestTask } from '@/test/builders/tasks';
import { createTestDatabase, runWrite, toInstant } from '@/test/testDatabase';
import { createDateFormatter } from '@/utils/dateFormatter';

import { buildReportText } from '../reportText';

const TODAY = '2027-04-14';
const CLOSING_DAY = 20;

let database: Database;
let customerId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  customerId = await saveTestCustomer(database);
});

async function readReportText({ date = TODAY, comment = '', language = 'ja' as Language } = {}) {
  const report = await database.runRead((executor) =>
    getDailyReport(executor, { date, today: TODAY, closingDay: CLOSING_DAY }),
  );
  return buildReportText(report, comment, {
    ...createDateFormatter(language, TODAY),
    t: createTranslator(language).t,
  });
}

test('formats a full day in Japanese', async () => {
  const bakeryId = await saveTestCustomer(database, { name: '青葉ベーカリー', nextVisitDate: '2027-04-15' });
  await saveTestActivity(database, bakeryId, { type: 'call', occurredAt: toInstant('2027-04-14T13:00') });
  await saveTestActivity(database, customerId, {
    occurredAt: toInstant('2027-04-14T08:30'),
    content: '棚の在庫を確認。\n\n次回はサンプルを持参する。',
    nextVisitDate: '2027-04-21',
  });
  await saveTestOrder(database, customerId, { lines: [{ quantity: '2' }, {}] });
  await saveTestOrder(database, bakeryId, { kind: 'return' });
  await saveTestOrder(database, customerId, { date: '2027-03-21', lines: [{ unitPrice: 42_600 }] });
  await saveTestTask(database, {
    title: '見積書を送る',
    customerId,
    done: true,
    completedAt: toInstant('2027-04-14T09:00'),
  });
  await runWrite(database, saveSalesTarget, { period: getSalesPeriod(TODAY, CLOSING_DAY), amount: 100_000 });

  expect(await readReportText({ comment: '連休前の注文が増えています。\n' }))
    .toBe(`【営業日報】2027年4月14日(水)

お疲れさまです。4月14日の営業活動をご報告いたします。

■ 実績
活動：訪問 1件、電話 1件
純売上：¥2,400（受注 1件、返品 1件）

■ 活動内容
8:30 田中青果（訪問）
　棚の在庫を確認。
　次回はサンプルを持参する。
　次回訪問：4月21日(水)
13:00 青葉ベーカリー（電話）

■ 受注
・田中青果　¥3,600（ゆずぽん酢 ほか1点）

■ 返品
・青葉ベーカリー　−¥1,200（ゆずぽん酢）

■ 完了したタスク
・見積書を送る（田中青果）

■ 目標進捗
期間：3月21日〜4月20日
累計：¥45,000（4月14日時点）
目標：¥100,000
達成率：45.0%（あと ¥55,000）

■ 次の訪問予定
4月15日(木)
・青葉ベーカリー

■ 所感・連絡事項
連休前の注文が増えています。

以上、よろしくお願いいたします。`);
});

test('omits the empty sections of a day without records', async () => {
  expect(await readReportText({ language: 'en', comment: ' ' })).toBe(`Daily sales report: Wed, Apr 14, 2027

Here is my report for Apr 14.

■ Summary
Activities: None
Net sales: ¥0 (0 orders)

■ Progress toward target
Period: Mar 21–Apr 20
Net sales: ¥0 (as of Apr 14)

Thank you.`);
});

test("progress counts the report date's own period, and no later order", async () => {
  await saveTestOrder(database, customerId, { date: '2027-03-10' });
  await saveTestOrder(database, customerId, { date: '2027-03-16' });

  expect(await readReportText({ date: '2027-03-15' })).toContain('期間：2月21日〜3月20日\n累計：¥1,200');
});

test('includes only the activities between local midnights', async () => {
  for (const localTime of ['2027-04-13T23:59', '2027-04-14T00:00', '2027-04-15T00:00']) {
    await saveTestActivity(database, customerId, { occurredAt: toInstant(localTime) });
  }

  expect(await readReportText()).toContain('■ 活動内容\n0:00 田中青果（訪問）\n\n');
});

test('includes a completed task that has been archived', async () => {
  const id = await saveTestTask(database, {
    title: '経費精算',
    done: true,
    completedAt: toInstant('2027-04-14T09:00'),
  });
  await runWrite(database, setTaskArchived, { id, archived: true });

  expect(await readReportText()).toContain('■ 完了したタスク\n・経費精算');
});

test('keeps the order of a deleted customer', async () => {
  await saveTestOrder(database, customerId);
  await runWrite(database, deleteCustomer, customerId);

  expect(await readReportText()).toContain('・削除された顧客　¥1,200');
});

test('next visits skip a planned date that has passed', async () => {
  await saveTestCustomer(database, { name: 'Overdue', nextVisitDate: '2027-04-12' });
  await saveTestCustomer(database, { name: 'Due', nextVisitDate: TODAY });

  expect(await readReportText({ date: '2027-04-09' })).toContain('■ 次の訪問予定\n4月14日(水)\n・Due\n\n');
});

test('counts the next visits after the first 20', async () => {
  for (let customerIndex = 0; customerIndex < 22; customerIndex += 1) {
    await saveTestCustomer(database, { nextVisitDate: '2027-04-15' });
  }

  expect(await readReportText()).toContain('・田中青果\nほか2件');
});
