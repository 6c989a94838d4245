import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StateMessage } from '@/components/layout/StateMessage';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { SPACING } from '@/constants/tokens';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { discardPickedFile } from '@/services/files/documentFiles';
import { assertImportSize, decodeImportFile } from '@/services/import/decodeImportFile';
import { readImportSource, type ImportSource } from '@/services/import/importers';
import type { ImportKind } from '@/services/import/ImportPlan';
import { ImportRefusedError } from '@/services/import/ImportRefusedError';

export type NamedImportSource = ImportSource & { name: string };

interface ImportSourceChooserProps {
  kind: ImportKind;
  onRead(source: NamedImportSource): void;
}

export function ImportSourceChooser({ kind, onRead }: ImportSourceChooserProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { filePicker, fileStore, readClipboardText } = useServices();

  async function readText(name: string, text: string): Promise<void> {
    onRead({ ...(await readImportSource(database, kind, text)), name });
  }

  async function readPickedFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (file === null) return;
    try {
      assertImportSize(file.byteCount);
      await readText(file.name, decodeImportFile(await fileStore.readTemporaryFile(file.uri)));
    } finally {
      await discardPickedFile(fileStore, file);
    }
  }

  async function readClipboard(): Promise<void> {
    await readText(t('transfer.pastedCells'), await readClipboardText());
  }

  const {
    mutate: startReading,
    isPending,
    error,
  } = useMutation({ mutationFn: (readSource: () => Promise<void>) => readSource() });

  return (
    <ScreenLayout
      title={t(`transfer.importTitles.${kind}`)}
      footer={
        <View style={styles.buttons}>
          <Button
            icon="document-outline"
            label={t('transfer.chooseFile')}
            isBusy={isPending}
            onPress={() => startReading(readPickedFile)}
          />
          <Button
            variant="tonal"
            icon="clipboard-outline"
            label={t('transfer.pasteCells')}
            disabled={isPending}
            onPress={() => startReading(readClipboard)}
          />
        </View>
      }
    >
      <ScrollContent>
        {error && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={error instanceof ImportRefusedError ? error.getUserMessage(t) : t('transfer.readFailed')}
          />
        )}
        <RowGroup>
          <StateMessage icon="grid-outline" message={t(`transfer.sourceHints.${kind}`)} />
        </RowGroup>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('transfer.formatHint')}
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, gap: SPACING.sm },
});
