import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';

const INITIAL_ROW_COUNT = 15;

/** The report is not virtualized, so an unusually long section mounts its remaining rows on request. */
export function CollapsedRows({ children }: { children: ReactElement[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? children : children.slice(0, INITIAL_ROW_COUNT);

  return (
    <RowGroup>
      {visibleRows}
      {visibleRows.length < children.length && (
        <TextButton label={t('common.seeAll')} onPress={() => setIsExpanded(true)} />
      )}
    </RowGroup>
  );
}
