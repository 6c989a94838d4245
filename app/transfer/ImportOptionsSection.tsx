import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetOption } from '@/components/sheets/OptionSheet';
import { RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SelectRow } from '@/components/ui/SelectRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { CUSTOMER_STATUSES } from '@/domain/customer';
import { createDefaultRequest } from '@/services/import/importers';
import { cleanCell, HEADER_SEARCH_ROW_COUNT } from '@/services/import/importTable';

import type { ImportSectionProps } from './ImportColumnsSection';

export function ImportOptionsSection({ source, request, onChange }: ImportSectionProps): ReactNode {
  const { t } = useTranslation();
  const headerOptions: SheetOption<number | null>[] = [
    { value: null, label: t('common.none') },
    ...source.table.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, cells }, rowIndex) => ({
      value: rowIndex,
      label: t('transfer.rowNumber', { number: rowNumber }),
      detail: cleanCell(cells.find(Boolean)),
    })),
  ];

  function changeHeaderRow(headerIndex: number | null): void {
    if (headerIndex === request.table.headerIndex) return;
    const { table, targets } = createDefaultRequest({ ...source, table: { ...source.table, headerIndex } });
    onChange({ ...request, table, targets });
  }

  return (
    <>
      <SectionHeader title={t('transfer.options')} />
      <RowGroup>
        <SelectRow
          label={t('transfer.headerRow')}
          options={headerOptions}
          value={request.table.headerIndex}
          onChange={changeHeaderRow}
        />
        {source.kind === 'customers' && (
          <SelectRow
            label={t('transfer.defaultStatus')}
            options={CUSTOMER_STATUSES.map((value) => ({ value, label: t(`customers.statuses.${value}`) }))}
            value={request.defaultStatus}
            onChange={(defaultStatus) => onChange({ ...request, defaultStatus })}
          />
        )}
        <SwitchRow
          label={t('transfer.updateExisting')}
          value={request.updatesExisting}
          onChange={(updatesExisting) => onChange({ ...request, updatesExisting })}
        />
      </RowGroup>
    </>
  );
}
