import { insertRows } from '@/database/insertRows';
import { buildTaskKeys } from '@/database/repositories/tasks';
import { taskCategories, tasks, type Task } from '@/database/schema';
import { BLANK_TASK, OPEN_TASK_STATE, TASK_PRIORITIES } from '@/domain/task';
import { addIsoDays, parseIsoDate, type IsoDate, type IsoDateTime } from '@/utils/isoDate';
import { addDays } from 'date-fns/addDays';
import { min as getEarliestDate } from 'date-fns/min';
import { setHours } from 'date-fns/setHours';
import { subHours } from 'date-fns/subHours';

import { generateActionLists } from './actionLists';
import { extendName, type GeneratedCustomer, type GeneratorContext } from './GeneratorContext';
import { getCyclicItem } from './Random';
import { SAMPLE_OPEN_TASKS, TASK_CATEGORIES } from './taskVocabulary';

const BENCHMARK_OPEN_PROBABILITY = 0.1;
const SAMPLE_WORK_DATE_COUNT = 22;
const SAMPLE_ARCHIVE_DELAY_DAYS = 14;

function getHourInstant(date: IsoDate, hour: number): IsoDateTime {
  return setHours(parseIsoDate(date), hour).toISOString();
}

function buildTask(context: GeneratorContext, fields: Pick<Task, 'title'> & Partial<Task>): Task {
  const title = extendName(context, fields.title);
  return {
    ...BLANK_TASK,
    ...OPEN_TASK_STATE,
    id: context.random.generateId(),
    repeatDay: null,
    nextTaskId: null,
    createdAt: fields.completedAt ?? context.now.toISOString(),
    ...fields,
    title,
    ...buildTaskKeys({ title }),
  };
}

function pickCompletion(
  { random, now }: GeneratorContext,
  dates: IsoDate[],
): Pick<Task, 'dueAt' | 'done'> & { completedAt: IsoDateTime } {
  const dueAt = getHourInstant(random.pickItem(dates), random.pickInteger(9, 17));
  return { dueAt, done: true, completedAt: getEarliestDate([dueAt, now]).toISOString() };
}

/** The benchmark data sets archive nothing, which is the slowest case for the task list. */
function pickBenchmarkState(context: GeneratorContext): Partial<Task> {
  const { random, today, workDates } = context;
  if (!random.pickBoolean(BENCHMARK_OPEN_PROBABILITY)) return pickCompletion(context, workDates);
  return { dueAt: getHourInstant(addIsoDays(today, random.pickInteger(-5, 60)), random.pickInteger(9, 17)) };
}

function pickSampleState(context: GeneratorContext): Partial<Task> {
  const completion = pickCompletion(context, context.workDates.slice(-SAMPLE_WORK_DATE_COUNT));
  const archiveDate = addDays(completion.completedAt, SAMPLE_ARCHIVE_DELAY_DAYS);
  return archiveDate > context.now
    ? completion
    : { ...completion, archived: true, archivedAt: archiveDate.toISOString() };
}

export async function generateTasks(
  context: GeneratorContext,
  customers: GeneratedCustomer[],
): Promise<void> {
  const { executor, random, name, size, today } = context;
  const categories = TASK_CATEGORIES.map((category, position) => ({
    ...category,
    id: random.generateId(),
    name: extendName(context, category.name),
    position,
  }));

  const rows = SAMPLE_OPEN_TASKS.map(({ due, customerIndex, categoryIndex, hasReminder, ...fields }) => {
    const dueAt = due ? getHourInstant(addIsoDays(today, due.dayOffset), due.hour) : null;
    return buildTask(context, {
      ...fields,
      dueAt,
      reminderAt: dueAt && hasReminder ? subHours(dueAt, 1).toISOString() : null,
      customerId: customerIndex === undefined ? null : getCyclicItem(customers, customerIndex).id,
      categoryId: categoryIndex === undefined ? null : getCyclicItem(categories, categoryIndex).id,
    });
  });

  const pickState = name === 'typical' || name === 'large' ? pickBenchmarkState : pickSampleState;
  while (rows.length < size.taskCount) {
    const category = random.pickItem(categories);
    rows.push(
      buildTask(context, {
        title: random.pickItem(category.titles),
        categoryId: category.id,
        customerId: random.pickItem(customers).id,
        priority: random.pickItem(TASK_PRIORITIES),
        important: random.pickBoolean(0.1),
        ...pickState(context),
      }),
    );
  }

  await insertRows(executor, taskCategories, categories);
  await insertRows(executor, tasks, rows);
  await generateActionLists(context, customers);
}
