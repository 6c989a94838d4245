import { insertRows } from '@/database/insertRows';
import {
  actionRunItems,
  actionRuns,
  actionTemplateCustomers,
  actionTemplates,
  type ActionTemplate,
} from '@/database/schema';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { extendName, type GeneratedCustomer, type GeneratorContext } from './GeneratorContext';

const VISIT_DURATION_MINUTES = 25;
const UNFINISHED_RUN_DONE_COUNT = 3;

// The first template has the unfinished run.
const TEMPLATE_PROFILES = [
  { name: '月末の集金', customerCount: 8, intervalDayCount: 28 },
  { name: '定期訪問（中区ルート）', customerCount: 12, intervalDayCount: 14 },
  { name: '新カタログの配布', customerCount: 200, intervalDayCount: 182 },
];

type GeneratedTemplate = ActionTemplate & { customerIds: string[] };

async function generateRun(
  { executor, random }: GeneratorContext,
  template: GeneratedTemplate,
  startTime: Date,
  doneCount: number,
): Promise<void> {
  const runId = random.generateId();
  const items = template.customerIds.map((customerId, position) => {
    const done = position < doneCount;
    const doneAt = done ? addMinutes(startTime, (position + 1) * VISIT_DURATION_MINUTES).toISOString() : null;
    return { runId, customerId, position, done, doneAt };
  });
  await insertRows(executor, actionRuns, [
    { id: runId, templateId: template.id, name: template.name, createdAt: startTime.toISOString() },
  ]);
  await insertRows(executor, actionRunItems, items);
}

export async function generateActionLists(
  context: GeneratorContext,
  customers: GeneratedCustomer[],
): Promise<void> {
  const { executor, random, size, now } = context;
  const startTime = subHours(now, 2);

  for (const [templateIndex, { name, customerCount, intervalDayCount }] of TEMPLATE_PROFILES.entries()) {
    // Reversing puts the first customer last, so that it is unchecked in the unfinished run.
    const customerIds = customers
      .slice(0, customerCount)
      .map(({ id }) => id)
      .reverse();
    const template = {
      id: random.generateId(),
      name: extendName(context, name),
      createdAt: subDays(now, size.historyDayCount - templateIndex).toISOString(),
      customerIds,
    };
    await insertRows(executor, actionTemplates, [template]);
    await insertRows(
      executor,
      actionTemplateCustomers,
      customerIds.map((customerId, position) => ({ templateId: template.id, customerId, position })),
    );

    for (let ageDays = intervalDayCount; ageDays < size.historyDayCount; ageDays += intervalDayCount) {
      await generateRun(context, template, subDays(startTime, ageDays), customerIds.length);
    }
    if (templateIndex === 0) await generateRun(context, template, startTime, UNFINISHED_RUN_DONE_COUNT);
  }
}
