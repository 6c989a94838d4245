import { eq, inArray, sql } from 'drizzle-orm';

import type { ActionTemplateInput } from '@/domain/actionTemplate';

import type { Executor, WriteContext } from '../Database';
import { insertRows } from '../insertRows';
import { requireRecord } from '../requireRecord';
import {
  actionRuns,
  actionTemplateCustomers,
  actionTemplates,
  customers,
  type ActionTemplate,
} from '../schema';

export interface ActionTemplateSummary extends Pick<ActionTemplate, 'id' | 'name'> {
  customerCount: number;
}

type ActionTemplateDetail = ActionTemplate & ActionTemplateInput;

interface DeletedActionTemplate extends ActionTemplateDetail {
  runIds: string[];
}

/** Oldest first. With `customerId`, returns only the templates that include that customer. */
export function listActionTemplates(
  executor: Executor,
  customerId?: string,
): Promise<ActionTemplateSummary[]> {
  const { templateId, customerId: memberId } = actionTemplateCustomers;
  const condition =
    customerId === undefined
      ? undefined
      : inArray(
          actionTemplates.id,
          executor.select({ templateId }).from(actionTemplateCustomers).where(eq(memberId, customerId)),
        );
  return executor
    .select({
      id: actionTemplates.id,
      name: actionTemplates.name,
      customerCount: executor.$count(actionTemplateCustomers, eq(templateId, actionTemplates.id)),
    })
    .from(actionTemplates)
    .where(condition)
    .orderBy(actionTemplates.createdAt);
}

export async function findActionTemplate(
  executor: Executor,
  templateId: string,
): Promise<ActionTemplateDetail | null> {
  const template = await executor
    .select()
    .from(actionTemplates)
    .where(eq(actionTemplates.id, templateId))
    .get();
  if (template === undefined) return null;
  const members = await executor
    .select({ customerId: actionTemplateCustomers.customerId })
    .from(actionTemplateCustomers)
    .where(eq(actionTemplateCustomers.templateId, templateId))
    .orderBy(actionTemplateCustomers.position);
  return { ...template, customerIds: members.map((member) => member.customerId) };
}

/** Maps each of `customerIds` to its name. A deleted customer has no entry. */
export async function getCustomerNames(
  executor: Executor,
  customerIds: string[],
): Promise<Map<string, string>> {
  const rows = await executor
    .select({ id: customers.id, name: customers.name })
    .from(customers)
    .where(inArray(customers.id, sql`(SELECT value FROM json_each(${JSON.stringify(customerIds)}))`));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

async function replaceTemplateCustomers(
  executor: Executor,
  templateId: string,
  customerIds: string[],
): Promise<void> {
  // A restored draft can name deleted customers, which the form does not show.
  const customerNames = await getCustomerNames(executor, customerIds);
  const rows = customerIds
    .filter((customerId) => customerNames.has(customerId))
    .map((customerId, position) => ({ templateId, customerId, position }));
  await executor.delete(actionTemplateCustomers).where(eq(actionTemplateCustomers.templateId, templateId));
  await insertRows(executor, actionTemplateCustomers, rows);
}

/** Updates the template `id`, or creates one when `id` is undefined. Returns the template's ID. */
export async function saveActionTemplate(
  executor: Executor,
  { id, name, customerIds }: ActionTemplateInput & { id?: string },
  context: WriteContext,
): Promise<string> {
  const templateId = id ?? context.generateId();
  await executor
    .insert(actionTemplates)
    .values({ id: templateId, name, createdAt: context.now.toISOString() })
    .onConflictDoUpdate({ target: actionTemplates.id, set: { name } });
  await replaceTemplateCustomers(executor, templateId, customerIds);
  return templateId;
}

/** Keeps the template's runs. Returns the value that `restoreActionTemplate` accepts. */
export async function deleteActionTemplate(
  executor: Executor,
  templateId: string,
): Promise<DeletedActionTemplate> {
  const template = requireRecord(
    await findActionTemplate(executor, templateId),
    'action_templates',
    templateId,
  );
  const runs = await executor
    .select({ id: actionRuns.id })
    .from(actionRuns)
    .where(eq(actionRuns.templateId, templateId));
  await executor.delete(actionTemplates).where(eq(actionTemplates.id, templateId));
  return { ...template, runIds: runs.map((run) => run.id) };
}

export async function restoreActionTemplate(
  executor: Executor,
  { customerIds, runIds, ...template }: DeletedActionTemplate,
): Promise<void> {
  await executor.insert(actionTemplates).values(template);
  await replaceTemplateCustomers(executor, template.id, customerIds);
  await executor.update(actionRuns).set({ templateId: template.id }).where(inArray(actionRuns.id, runIds));
}
