import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/constants/languages';
import { useToday } from '@/contexts/TodayContext';
import { selectLanguage } from '@/i18n/createTranslator';
import { createDateFormatter, type DateFormatter } from '@/utils/dateFormatter';

export function useDisplayLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}

export function useDateFormatter(): DateFormatter {
  const language = useDisplayLanguage();
  const today = useToday();
  return useMemo(() => createDateFormatter(language, today), [language, today]);
}
