import type { Database } from '@/database/Database';
import { settingsSchema } from '@/domain/settings';
import type { AppServices } from '@/services/AppServices';
import { writeSettings } from '@/services/settingsStorage';
import { toIsoDate, type IsoDate } from '@/utils/isoDate';
import { isWeekend } from 'date-fns/isWeekend';
import { subDays } from 'date-fns/subDays';

import { generateActivities } from './activities';
import { generateCustomers } from './customers';
import { DATA_SET_SIZES, type DataSetName } from './dataSets';
import type { GeneratorContext } from './GeneratorContext';
import { generateLibrary, type LibraryGeneratorServices } from './library';
import { generateOrders } from './orders';
import { Random } from './Random';
import { generateTasks } from './tasks';

const SAMPLE_CLOSING_DAY = 20;
const DAYS_SINCE_SAMPLE_BACKUP = 9;

export type GeneratorServices = Pick<AppServices, 'keyValueStore'> & LibraryGeneratorServices;

interface GeneratorOptions {
  name: DataSetName;
  seed: number;
  now: Date;
}

function listWorkDates(now: Date, dayCount: number): IsoDate[] {
  const pastDays = Array.from({ length: dayCount }, (_, dayIndex) => subDays(now, dayCount - dayIndex));
  return [...pastDays.filter((day) => !isWeekend(day)), now].map(toIsoDate);
}

/** Fills an empty `database` with a food wholesaler's route, dated relative to `now`. */
export async function generateDataSet(
  database: Database,
  services: GeneratorServices,
  { name, seed, now }: GeneratorOptions,
): Promise<void> {
  if (name === 'empty') return;
  const size = DATA_SET_SIZES[name];
  const workDates = listWorkDates(now, size.historyDayCount);

  await database.runTransaction(async (executor) => {
    // Each module has its own sequence, so a change to one generator leaves the others' data unchanged.
    function createContext(moduleName: string): GeneratorContext {
      return {
        executor,
        random: new Random(`${seed}:${moduleName}`),
        name,
        size,
        now,
        today: toIsoDate(now),
        workDates,
      };
    }
    const customers = await generateCustomers(createContext('customers'));
    await generateActivities(createContext('activities'), customers);
    await generateOrders(createContext('orders'), customers);
    await generateTasks(createContext('tasks'), customers);
    await generateLibrary(createContext('library'), customers, services);
  });

  const lastBackupAt = subDays(now, DAYS_SINCE_SAMPLE_BACKUP).toISOString();
  await writeSettings(
    services.keyValueStore,
    settingsSchema.parse({ closingDay: SAMPLE_CLOSING_DAY, isClosingDayConfirmed: true, lastBackupAt }),
  );
}
