import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import type { Database } from '@/database/Database';
import { startActionRun } from '@/database/repositories/actionRuns';
import { saveActionTemplate } from '@/database/repositories/actionTemplates';
import { saveCustomField } from '@/database/repositories/customFields';
import { saveSalesTarget } from '@/database/repositories/salesTargets';
import { saveTaskCategory } from '@/database/repositories/taskCategories';
import { reportComments } from '@/database/schema';
import { hashBytesWithNode } from '@/dev/stand-ins/nodeHash';
import type { BackupServices } from '@/services/backup/BackupServices';
import type { Manifest } from '@/services/backup/manifest';

import { saveTestActivity, saveTestCustomer } from './customers';
import { insertTestDocument, saveTestKnowledgeEntry } from './library';
import { saveTestOrder, saveTestProduct } from './orders';
import { saveTestTask } from './tasks';
import { runWrite, toInstant } from '../testDatabase';

/** Adds one row to every table, for a customer named `customerName`. The document's file contains that name. */
export async function fillEveryTable(
  { database, services }: { database: Database; services: BackupServices },
  customerName = '田中青果',
): Promise<void> {
  const fieldId = await runWrite(database, saveCustomField, { label: '得意先コード', type: 'text' });
  const customerId = await saveTestCustomer(database, {
    name: customerName,
    kana: 'たなかせいか',
    phone: '+81-45-000-0123',
    notes: '定休日は水曜\n"朝"に訪問, 裏口から',
    customValues: { [fieldId]: '0012' },
  });
  await saveTestActivity(database, customerId, { content: '新商品を案内', nextVisitDate: '2027-04-21' });
  await database.runTransaction((executor) =>
    executor.insert(reportComments).values({ date: '2027-04-14', comment: '見積を準備' }),
  );

  await saveTestProduct(database);
  await saveTestOrder(database, customerId, { lines: [{ quantity: '0.7', unitPrice: 325 }] });
  const period = { startDate: '2027-04-01', endDate: '2027-04-30' };
  await runWrite(database, saveSalesTarget, { period, amount: 100_000 });

  const categoryId = await runWrite(database, saveTaskCategory, { name: '見積' });
  await saveTestTask(database, {
    customerId,
    categoryId,
    important: true,
    dueAt: toInstant('2027-04-20T10:00'),
  });
  const templateId = await runWrite(database, saveActionTemplate, {
    name: '集金',
    customerIds: [customerId],
  });
  await runWrite(database, startActionRun, templateId);

  await services.fileStore.writeFile('card.jpg', strToU8(customerName));
  await insertTestDocument(database, { customerId, filePath: 'card.jpg' });
  await saveTestKnowledgeEntry(database);
}

/** Returns `bytes` after `editContent`, with hashes that match the edited entries. */
export async function editArchive(
  bytes: Uint8Array,
  editContent: (entries: Unzipped, manifest: Manifest) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const { 'manifest.json': manifestBytes = new Uint8Array(), ...entries } = unzipSync(bytes);
  const manifest: Manifest = JSON.parse(strFromU8(manifestBytes));
  delete entries['manifest.sha256'];
  editContent(entries, manifest);

  for (const [entryName, entryBytes] of Object.entries(entries)) {
    manifest.sha256[entryName] = await hashBytesWithNode(entryBytes);
  }
  const editedManifestBytes = strToU8(JSON.stringify(manifest));
  return zipSync({
    ...entries,
    'manifest.json': editedManifestBytes,
    'manifest.sha256': strToU8(await hashBytesWithNode(editedManifestBytes)),
  });
}
