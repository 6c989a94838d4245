import { useState, type ReactNode } from 'react';

import { ImportPreview } from './ImportPreview';
import { ImportResult, type CompletedImport } from './ImportResult';
import { ImportSourceChooser, type NamedImportSource } from './ImportSourceChooser';
import type { ScreenProps } from '../navigation/types';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const { kind } = route.params;
  const [source, setSource] = useState<NamedImportSource | null>(null);
  const [completedImport, setCompletedImport] = useState<CompletedImport | null>(null);

  if (completedImport) return <ImportResult kind={kind} {...completedImport} />;
  if (source) return <ImportPreview source={source} onImported={setCompletedImport} />;
  return <ImportSourceChooser kind={kind} onRead={setSource} />;
}
