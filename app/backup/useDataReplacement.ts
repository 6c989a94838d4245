import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { DATABASE_QUERY_KEY } from '@/contexts/DatabaseContext';
import { useSettings } from '@/contexts/SettingsContext';
import type { Settings } from '@/domain/settings';
import { useToast } from '@/hooks/useToast';
import type { TranslationKey } from '@/i18n/types';

import { useBusyGuard } from './useBusyGuard';

const MUTATION_KEY = ['dataReplacement'];

interface DataReplacement {
  startReplacement(): void;
  isPending: boolean;
  error: Error | null;
}

/** Runs a restore or "Delete all data". On success it restarts navigation, so no screen keeps a replaced record. */
export function useDataReplacement(
  replaceData: (currentSettings: Settings) => Promise<Settings>,
  successKey: TranslationKey,
): DataReplacement {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { replaceSettings } = useSettings();
  const { showSuccess } = useToast();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () => replaceSettings(replaceData),
    // `replaceData` retains the whole archive.
    gcTime: 0,
  });
  useBusyGuard(isPending);

  // An effect, because the guard must be disabled before the screen is removed.
  const returnToDashboard = useEffectEvent(() => {
    queryClient.removeQueries({ queryKey: [DATABASE_QUERY_KEY] });
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    // Unlike the hook's `t`, this already uses the restored language.
    showSuccess(i18n.t(successKey));
  });
  useEffect(() => {
    if (isSuccess) returnToDashboard();
  }, [isSuccess]);

  return {
    startReplacement() {
      // A second run from a double tap would overwrite the undo copy with the restored data.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return;
      // A toast's Undo would write a record of the old data into the new.
      Toast.hide();
      mutate();
    },
    isPending,
    error,
  };
}
