import { MAX_DOCUMENT_COUNT } from '@/constants/limits';
import { insertRows } from '@/database/insertRows';
import { buildDocumentKeys } from '@/database/repositories/documents';
import { buildKnowledgeKeys } from '@/database/repositories/knowledgeEntries';
import { documents, knowledgeEntries, type HandbookDocument, type KnowledgeEntry } from '@/database/schema';
import type { DocumentInput } from '@/domain/document';
import type { FileServices } from '@/services/files/FileServices';
import { subHours } from 'date-fns/subHours';

import type { DataSetName } from './dataSets';
import {
  drawBusinessCard,
  drawPriceList,
  drawQuote,
  type Drawing,
  type PricedItem,
} from './documentDrawings';
import { extendName, type GeneratedCustomer, type GeneratorContext } from './GeneratorContext';
import { KNOWLEDGE_SAMPLES } from './knowledgeSamples';
import { getCyclicItem } from './Random';

export type LibraryGeneratorServices = Pick<FileServices, 'fileStore'>;

type SampleDocument = DocumentInput & Drawing;

const KNOWLEDGE_ENTRY_COUNTS: Partial<Record<DataSetName, number>> = { typical: 200, large: 2000 };
const DOCUMENT_INTERVAL_HOURS = 120;
const KNOWLEDGE_HISTORY_HOURS = 90 * 24;

const GIFT_ITEMS: PricedItem[] = [
  ['ドレッシング3本セット', 30, 2400],
  ['だし・つゆ詰め合わせ', 20, 3200],
  ['果汁ゼリー 12個入', 24, 2800],
];
const SEASONING_ITEMS: PricedItem[] = [
  ['白だし 1.8L', 12, 1180],
  ['減塩しょうゆ 1.8L', 18, 1040],
  ['合わせみそ 4kg', 6, 2150],
  ['ごま油 1.65kg', 4, 2480],
];

function buildBusinessCard(customer: GeneratedCustomer, role: string, color: string): SampleDocument {
  const drawing = drawBusinessCard(
    customer.name,
    role,
    [customer.address ?? '', `TEL ${customer.phone}`],
    color,
  );
  return { title: `${role}の名刺`, category: 'card', customerId: customer.id, ...drawing };
}

function buildQuote(customer: GeneratedCustomer, title: string, items: PricedItem[]): SampleDocument {
  return { title, category: 'quote', customerId: customer.id, ...drawQuote(customer.name, title, items) };
}

function buildSampleDocuments(customers: GeneratedCustomer[]): SampleDocument[] {
  const greengrocer = getCyclicItem(customers, 0);
  const hotel = getCyclicItem(customers, 3);
  const priceList = drawPriceList('業務用 価格表', [...SEASONING_ITEMS, ...GIFT_ITEMS]);
  return [
    buildBusinessCard(greengrocer, '店長', '#047857'),
    buildQuote(greengrocer, '夏ギフト見積書', GIFT_ITEMS),
    buildQuote(hotel, '朝食用 調味料一式', SEASONING_ITEMS),
    buildBusinessCard(hotel, '料理長', '#1E3A8A'),
    { title: '業務用 価格表', category: 'other', customerId: null, ...priceList },
  ];
}

/** Every data set except `sample` has a full handbook. */
async function generateDocuments(
  context: GeneratorContext,
  customers: GeneratedCustomer[],
  { fileStore }: LibraryGeneratorServices,
): Promise<void> {
  const samples = buildSampleDocuments(customers);
  const documentCount = context.name === 'sample' ? samples.length : MAX_DOCUMENT_COUNT;
  const rows: HandbookDocument[] = [];

  for (let documentIndex = 0; documentIndex < documentCount; documentIndex += 1) {
    const { extension, content, ...sample } = getCyclicItem(samples, documentIndex);
    const id = context.random.generateId();
    const filePath = id + extension;
    const title = extendName(context, sample.title);
    const createdAt = subHours(context.now, (documentIndex + 1) * DOCUMENT_INTERVAL_HOURS).toISOString();
    await fileStore.writeFile(filePath, new TextEncoder().encode(content));
    rows.push({
      ...sample,
      ...buildDocumentKeys({ title }),
      id,
      title,
      filePath,
      createdAt,
      isCustomerDeleted: false,
    });
  }
  await insertRows(context.executor, documents, rows);
}

function buildKnowledgeEntries(context: GeneratorContext): KnowledgeEntry[] {
  const entryCount = KNOWLEDGE_ENTRY_COUNTS[context.name] ?? KNOWLEDGE_SAMPLES.length;
  return Array.from({ length: entryCount }, (_, entryIndex) => {
    const sample = getCyclicItem(KNOWLEDGE_SAMPLES, entryIndex);
    const text =
      entryIndex < KNOWLEDGE_SAMPLES.length
        ? { title: extendName(context, sample.title), body: sample.body }
        : {
            title: `${sample.title} (${entryIndex + 1})`,
            body: `${sample.body}\n\n${context.random.pickItem(KNOWLEDGE_SAMPLES).body}`,
          };
    return {
      ...text,
      ...buildKnowledgeKeys(text),
      id: context.random.generateId(),
      category: entryIndex === 0 ? extendName(context, sample.category) : sample.category,
      updatedAt: subHours(
        context.now,
        (KNOWLEDGE_HISTORY_HOURS * (entryIndex + 1)) / entryCount,
      ).toISOString(),
    };
  });
}

export async function generateLibrary(
  context: GeneratorContext,
  customers: GeneratedCustomer[],
  services: LibraryGeneratorServices,
): Promise<void> {
  await generateDocuments(context, customers, services);
  await insertRows(context.executor, knowledgeEntries, buildKnowledgeEntries(context));
}
