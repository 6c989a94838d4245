import type { FileViewProps } from '@/services/files/FileServices';
import type { ReactNode } from 'react';

export function BrowserPdfView({ uri, title }: FileViewProps): ReactNode {
  return <iframe title={title} src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
