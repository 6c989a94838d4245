import type { Database } from '@/database/Database';
import { listCustomFields } from '@/database/repositories/customFields';
import type { CustomField } from '@/database/schema';

import {
  CUSTOMER_TARGETS,
  mapColumnsByAlias,
  PRODUCT_TARGETS,
  type ColumnAliases,
  type ColumnTarget,
  type FieldTarget,
} from './columnMapping';
import { CUSTOMER_ALIASES, mapCustomerColumns } from './customerColumns';
import type { ImportKind, ImportPlan, ImportRequest, PlanningContext } from './ImportPlan';
import { getHeaders, readImportTable, type ImportTable } from './importTable';
import { planCustomerImport } from './planCustomerImport';
import { planProductImport, PRODUCT_ALIASES } from './planProductImport';

interface Importer {
  aliases: ColumnAliases;
  /** Returns every target that the user can choose for a column. */
  listTargets(customFields: CustomField[]): ColumnTarget[];
  mapColumns(headers: string[], customFields: CustomField[]): ColumnTarget[];
  /** Returns a field that every record needs and no column supplies. */
  findMissingTarget(targets: ColumnTarget[]): FieldTarget | undefined;
  planImport(database: Database, request: ImportRequest, context: PlanningContext): Promise<ImportPlan>;
}

export const IMPORTERS: Record<ImportKind, Importer> = {
  customers: {
    aliases: CUSTOMER_ALIASES,
    listTargets: (customFields) => [
      ...CUSTOMER_TARGETS,
      ...customFields.map(({ id }) => `custom:${id}` as const),
      'newCustomField',
      'skip',
    ],
    mapColumns: mapCustomerColumns,
    findMissingTarget: (targets) =>
      targets.includes('name') || targets.includes('person') ? undefined : 'name',
    planImport: planCustomerImport,
  },
  products: {
    aliases: PRODUCT_ALIASES,
    listTargets: () => [...PRODUCT_TARGETS, 'skip'],
    mapColumns: (headers) => mapColumnsByAlias(headers, PRODUCT_ALIASES),
    findMissingTarget: (targets) => PRODUCT_TARGETS.find((target) => !targets.includes(target)),
    planImport: planProductImport,
  },
};

/** An input that has been read, with the custom fields that its columns can map to. */
export interface ImportSource {
  kind: ImportKind;
  table: ImportTable;
  customFields: CustomField[];
}

/** Throws `ImportRefusedError`. */
export async function readImportSource(
  database: Database,
  kind: ImportKind,
  text: string,
): Promise<ImportSource> {
  return {
    kind,
    table: readImportTable(text, IMPORTERS[kind].aliases),
    customFields: await database.runRead(listCustomFields),
  };
}

/** Returns the automatic column mapping and the default options. */
export function createDefaultRequest({ kind, table, customFields }: ImportSource): ImportRequest {
  return {
    table,
    targets: IMPORTERS[kind].mapColumns(getHeaders(table), customFields),
    defaultStatus: 'ongoing',
    updatesExisting: false,
  };
}
