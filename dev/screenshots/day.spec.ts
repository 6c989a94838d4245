import type { Preview } from '@/test/browser/previewFixture';
import type { TFunction } from 'i18next';

import { defineScene } from './defineScene';

function openSchedule(preview: Preview, t: TFunction): Promise<void> {
  return preview.tapButton(`${t('common.seeAll')}, ${t('dashboard.followUps')}`);
}

function openReport(preview: Preview, t: TFunction): Promise<void> {
  return preview.tapButton(t('dashboard.shortcuts.report'));
}

async function searchFor(preview: Preview, t: TFunction, searchText: string): Promise<void> {
  await preview.tapButton(t('search.title'));
  await preview.enterText(t('search.placeholder'), searchText);
}

/** Scrolls the list that contains a heading starting with `headingText`. */
async function scrollList(preview: Preview, headingText: string, distance: number): Promise<void> {
  await preview.getControl('heading', new RegExp(`^${headingText}`)).hover();
  await preview.page.mouse.wheel(0, distance);
}

for (const dataSet of ['sample', 'limits'] as const) {
  defineScene(`schedule-${dataSet}`, dataSet, openSchedule);

  defineScene(`schedule-actions-${dataSet}`, dataSet, async (preview, t) => {
    await openSchedule(preview, t);
    await preview.tapButton(new RegExp(t('schedule.menuFor', { name: '田中青果.*' })));
  });

  defineScene(`search-${dataSet}`, dataSet, (preview, t) => searchFor(preview, t, '店長'));
}

defineScene('schedule-visited', 'sample', async (preview, t) => {
  await openSchedule(preview, t);
  await scrollList(preview, t('schedule.sections.plannedCustomers'), 3000);
});

defineScene('schedule-empty-day', 'sample', async (preview, t) => {
  await openSchedule(preview, t);
  for (let weekIndex = 0; weekIndex < 3; weekIndex += 1) await preview.tapButton(t('schedule.nextWeek'));
});

for (const dataSet of ['sample', 'empty'] as const) {
  defineScene(`report-${dataSet}`, dataSet, openReport);
}

defineScene('report-orders', 'sample', async (preview, t) => {
  await openReport(preview, t);
  await preview.getControl('heading', t('report.sections.progress')).scrollIntoViewIfNeeded();
});

defineScene('report-limits', 'limits', async (preview, t) => {
  await openReport(preview, t);
  // This data set has orders on only a few days.
  const orderHeading = preview.getControl('heading', new RegExp(`^${t('report.sections.sale')} \\d`));
  while (await orderHeading.isHidden()) await preview.tapButton(t('report.previousDay'));
});

defineScene('report-save-failed', 'sample', async (preview, t) => {
  await openReport(preview, t);
  await preview.injectSqlFault('insert into');
  await preview.enterText(t('report.comment'), '連休前の追加注文が増えています。');
});

defineScene('search-prompt', 'empty', (preview, t) => searchFor(preview, t, ''));
defineScene('search-no-match', 'sample', (preview, t) => searchFor(preview, t, '該当なし'));
defineScene('search-by-kana', 'sample', (preview, t) => searchFor(preview, t, 'たなか'));

defineScene('search-other-groups', 'sample', async (preview, t) => {
  await searchFor(preview, t, 'ギフト');
  await scrollList(preview, t('search.groups.activities'), 3000);
});

defineScene('search-expanded', 'sample', async (preview, t) => {
  await searchFor(preview, t, 'ｓ－２２０');
  await preview.tapButton(`${t('common.seeAll')}, ${t('search.groups.orders')}`);
});
