import { useEffect, useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DatabaseProvider } from '@/contexts/DatabaseContext';
import { LockProvider } from '@/contexts/LockContext';
import { useServices } from '@/contexts/ServicesContext';
import { SettingsProvider, useSettings } from '@/contexts/SettingsContext';
import { TodayProvider } from '@/contexts/TodayContext';
import { NewerDatabaseError } from '@/database/migrations/migrateDatabase';
import { selectLanguage } from '@/i18n/createTranslator';
import { startApp, type StartupResult } from '@/services/startApp';

import { RootErrorScreen } from './RootErrorScreen';

type StartupState =
  { status: 'pending' } | { status: 'failed'; error: unknown } | ({ status: 'ready' } & StartupResult);

/** Applies the language setting to the translator. */
function LanguageSynchronizer(): ReactNode {
  const { changeLanguage } = useTranslation().i18n;
  const { getLanguageCodes } = useServices();
  const language = useSettings().settings.language ?? selectLanguage(getLanguageCodes());

  useLayoutEffect(() => {
    changeLanguage(language);
  }, [changeLanguage, language]);

  return null;
}

/** Opens the stored data and provides it to `children`. The splash screen covers the pending state. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'pending' });
  const isPending = state.status === 'pending';

  useEffect(() => {
    if (!isPending) return;
    startApp(services).then(
      (result) => setState({ status: 'ready', ...result }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [services, isPending]);

  if (isPending) return null;
  if (state.status === 'failed') {
    return (
      <RootErrorScreen
        messageKey={state.error instanceof NewerDatabaseError ? 'shell.newerDatabase' : 'shell.startupFailed'}
        onRetry={() => setState({ status: 'pending' })}
      />
    );
  }
  return (
    <DatabaseProvider database={state.database}>
      <SettingsProvider initialSettings={state.settings}>
        <LanguageSynchronizer />
        <LockProvider initialRecord={state.lockRecord}>
          <TodayProvider>{children}</TodayProvider>
        </LockProvider>
      </SettingsProvider>
    </DatabaseProvider>
  );
}
