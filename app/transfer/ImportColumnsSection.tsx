import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionSheet, type SheetOption } from '@/components/sheets/OptionSheet';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ColumnTarget } from '@/services/import/columnMapping';
import { IMPORTERS, type ImportSource } from '@/services/import/importers';
import type { ImportRequest } from '@/services/import/ImportPlan';
import { cleanCell, getDataRows, getHeaders } from '@/services/import/importTable';
import { getColumnLabels } from '@/services/import/readRecords';

const SAMPLE_ROW_COUNT = 50;

export interface ImportSectionProps {
  source: ImportSource;
  request: ImportRequest;
  onChange(request: ImportRequest): void;
}

function isCustomTarget(target: ColumnTarget): target is `custom:${string}` {
  return target.startsWith('custom:');
}

/** Shows each column with an example value and its target, which a tap changes. */
export function ImportColumnsSection({ source, request, onChange }: ImportSectionProps): ReactNode {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const labels = getColumnLabels(getHeaders(request.table), t);
  const sampleRows = getDataRows(request.table).slice(0, SAMPLE_ROW_COUNT);

  function getTargetOption(value: ColumnTarget): SheetOption<ColumnTarget> {
    if (!isCustomTarget(value)) return { value, label: t(`transfer.targets.${value}`) };
    const label = source.customFields.find(({ id }) => value === `custom:${id}`)?.label ?? '';
    return { value, label, detail: t('transfer.customField') };
  }

  function changeTarget(selectedTarget: ColumnTarget): void {
    onChange({
      ...request,
      targets: request.targets.map((target, columnIndex) =>
        columnIndex === editedIndex ? selectedTarget : target,
      ),
    });
  }

  return (
    <>
      <SectionHeader title={t('transfer.columns')} />
      <RowGroup>
        {request.targets.map((target, columnIndex) => (
          <ListRow
            key={columnIndex}
            title={labels[columnIndex]}
            subtitle={cleanCell(sampleRows.map(({ cells }) => cells[columnIndex]).find(Boolean))}
            onPress={() => setEditedIndex(columnIndex)}
            trailing={
              <>
                <AppText
                  variant="label"
                  color={target === 'skip' ? 'textSecondary' : 'primaryText'}
                  numberOfLines={2}
                  style={styles.target}
                >
                  {getTargetOption(target).label}
                </AppText>
                <Icon name="chevron-down" size={16} />
              </>
            }
          />
        ))}
      </RowGroup>
      {editedIndex !== null && (
        <OptionSheet
          title={labels[editedIndex] ?? ''}
          options={IMPORTERS[source.kind].listTargets(source.customFields).map(getTargetOption)}
          selectedValue={request.targets[editedIndex]}
          onSelect={changeTarget}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '45%', textAlign: 'right' },
});
