import type { DocumentInput } from '@/domain/document';
import type { PickedFile } from '@/services/files/FilePicker';

import { DocumentDetailScreen } from './DocumentDetailScreen';
import { EditDocumentScreen } from './EditDocumentScreen';
import { HandbookScreen } from './HandbookScreen';
import { NewDocumentScreen } from './NewDocumentScreen';
import type { ScreenRegistry } from '../navigation/types';

export type HandbookRoutes = {
  Handbook: undefined;
  DocumentDetail: { documentId: string };
  /** The screen deletes the temporary `file` when it closes. */
  NewDocument: { file: PickedFile; suggestedValues: DocumentInput };
  EditDocument: { documentId: string };
};

export const HANDBOOK_SCREENS: ScreenRegistry<HandbookRoutes> = {
  Handbook: { component: HandbookScreen },
  DocumentDetail: { component: DocumentDetailScreen },
  NewDocument: { component: NewDocumentScreen, isForm: true },
  EditDocument: { component: EditDocumentScreen, isForm: true },
};
