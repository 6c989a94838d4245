import type { Database } from '@/database/Database';
import { saveTestTemplate } from '@/test/builders/tasks';
import { createTestDatabase, DEFAULT_NOW, runWrite, toInstant } from '@/test/testDatabase';

import { listCustomerRuns, listFinishedRuns, listUnfinishedRuns } from '../actionRunLists';
import { findActionRun, startActionRun, updateRunItem } from '../actionRuns';
import {
  deleteActionTemplate,
  findActionTemplate,
  restoreActionTemplate,
  saveActionTemplate,
} from '../actionTemplates';
import { deleteCustomer } from '../customers';

const ORIGINAL_RUN = { name: 'Collections', items: [{ name: 'Tanaka' }, { name: 'Aoba' }] };

let database: Database;
let templateId: string;
let customerIds: string[];
let runId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ templateId, customerIds } = await saveTestTemplate(database, ['Tanaka', 'Aoba']));
  runId = await runWrite(database, startActionRun, templateId);
});

function readRun() {
  return database.runRead((executor) => findActionRun(executor, runId));
}

function checkCustomer(customerId: string) {
  return runWrite(database, updateRunItem, { runId, customerId, doneAt: toInstant(DEFAULT_NOW) });
}

test('a run keeps its name and order after its template is edited', async () => {
  await runWrite(database, saveActionTemplate, {
    id: templateId,
    name: 'Edited',
    customerIds: customerIds.slice(1),
  });

  expect(await readRun()).toMatchObject(ORIGINAL_RUN);
});

test('a run survives the deletion of its template', async () => {
  await runWrite(database, deleteActionTemplate, templateId);

  expect(await readRun()).toMatchObject({ ...ORIGINAL_RUN, templateId: null });
});

test('restoring a deleted template links its runs again', async () => {
  const deletedTemplate = await runWrite(database, deleteActionTemplate, templateId);

  await runWrite(database, restoreActionTemplate, deletedTemplate);

  expect(await readRun()).toMatchObject({ templateId });
});

test('deleting a customer removes its run item', async () => {
  await runWrite(database, deleteCustomer, customerIds[0]!);

  expect(await readRun()).toMatchObject({ items: [{ name: 'Aoba' }] });
});

test('an empty template cannot start', async () => {
  const emptyTemplate = await saveTestTemplate(database, []);

  await expect(runWrite(database, startActionRun, emptyTemplate.templateId)).rejects.toThrow('is empty');
});

test('saving a template omits customers that no longer exist', async () => {
  await runWrite(database, saveActionTemplate, {
    id: templateId,
    name: 'Edited',
    customerIds: ['deleted', ...customerIds],
  });

  expect(await database.runRead((executor) => findActionTemplate(executor, templateId))).toMatchObject({
    customerIds,
  });
});

test('checking every customer moves a run from unfinished to finished', async () => {
  await Promise.all(customerIds.map(checkCustomer));

  expect(await database.runRead((executor) => listUnfinishedRuns(executor, 10))).toEqual([]);
  expect(await database.runRead((executor) => listFinishedRuns(executor, 10))).toMatchObject([
    { doneCount: 2, itemCount: 2 },
  ]);
});

test("a customer's run has the whole run's counts and that customer's state", async () => {
  await checkCustomer(customerIds[0]!);

  const runs = await database.runRead((executor) => listCustomerRuns(executor, customerIds[1]!, 10));

  expect(runs).toMatchObject([{ doneCount: 1, itemCount: 2, isCustomerDone: false }]);
});
