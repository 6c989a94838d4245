import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { cleanCell, getHeaders, type ImportTable } from '@/services/import/importTable';
import { getColumnLabels } from '@/services/import/readRecords';

import type { ImportListRow, ProblemRow } from './importSections';

function SourceCells({ rowNumber, table }: { rowNumber: number; table: ImportTable }): ReactNode {
  const { t } = useTranslation();
  const cells = table.rows.find((row) => row.rowNumber === rowNumber)?.cells.map(cleanCell) ?? [];
  const headers = getHeaders(table);
  const labels = getColumnLabels(
    cells.map((_, columnIndex) => headers[columnIndex] ?? ''),
    t,
  );
  return (
    <RowGroup>
      {cells.map(
        (cell, columnIndex) =>
          cell !== '' && <PropertyRow key={columnIndex} label={labels[columnIndex] ?? ''} value={cell} />,
      )}
    </RowGroup>
  );
}

function ProblemRowItem({ row, table }: { row: ProblemRow; table: ImportTable }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('transfer.rowNumber', { number: row.rowNumber });
  const message = row.messages.join('\n');
  const icon = row.isRejected ? 'alert-circle' : 'warning';

  return (
    <>
      <ListRow
        title={title}
        subtitle={message}
        leading={<Icon name={icon} size={24} color={row.isRejected ? 'dangerText' : 'important'} />}
        trailing={
          row.isRejected ? (
            <Badge tone="danger" label={t('transfer.rowRejected')} />
          ) : (
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Banner tone={row.isRejected ? 'danger' : 'warning'} icon={icon} message={message} />
          <SourceCells rowNumber={row.rowNumber} table={table} />
        </Sheet>
      )}
    </>
  );
}

/** A row of the import preview. A problem row opens a sheet with its cells. */
export function ImportRowItem({ row, table }: { row: ImportListRow; table: ImportTable }): ReactNode {
  const { t } = useTranslation();
  if ('messages' in row) return <ProblemRowItem row={row} table={table} />;
  return <ListRow title={row.value.name} subtitle={t('transfer.rowNumber', { number: row.rowNumber })} />;
}
