import type { Database } from '@/database/Database';
import { saveActivity } from '@/database/repositories/activities';
import { saveCustomer } from '@/database/repositories/customers';
import type { ActivityInput } from '@/domain/activity';
import type { CustomerInput } from '@/domain/customer';

import { DEFAULT_NOW, runWrite, toInstant } from '../testDatabase';

/** Returns the customer's ID. With an `id` in `overrides`, it replaces that customer's fields. */
export function saveTestCustomer(
  database: Database,
  overrides: Partial<CustomerInput> & { id?: string } = {},
): Promise<string> {
  return runWrite(database, saveCustomer, {
    name: '田中青果',
    kana: '',
    status: 'ongoing',
    phone: null,
    address: null,
    notes: null,
    nextVisitDate: null,
    visitInterval: null,
    customValues: {},
    ...overrides,
  });
}

/** Returns the activity's ID. With an `id` in `overrides`, it replaces that activity's fields. */
export function saveTestActivity(
  database: Database,
  customerId: string,
  overrides: Partial<ActivityInput> & { id?: string } = {},
): Promise<string> {
  return runWrite(database, saveActivity, {
    customerId,
    type: 'visit',
    occurredAt: toInstant(DEFAULT_NOW),
    content: '',
    nextVisitDate: null,
    ...overrides,
  });
}
