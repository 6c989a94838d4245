import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/sheets/OptionSheet';
import { MAX_DOCUMENT_COUNT } from '@/constants/limits';
import { useDocumentCountQuery } from '@/hooks/useDocumentQueries';
import { useToast, type LabeledAction } from '@/hooks/useToast';
import { PermissionDeniedError } from '@/services/files/FilePicker';

import { CameraPermissionSheet } from './CameraPermissionSheet';
import { usePickDocument, type DocumentPresets, type PickerMethod } from './usePickDocument';

interface AddDocumentControls {
  addAction: LabeledAction;
  /** True while a picker is open or its file is being prepared. */
  isPicking: boolean;
  /** The caller must render it. */
  sheets: ReactNode;
}

/** Checks the document limit, and then offers the camera, photos and files. */
export function useAddDocument(presets: DocumentPresets): AddDocumentControls {
  const { t } = useTranslation();
  const { showError } = useToast();
  const documentCount = useDocumentCountQuery().data ?? 0;
  const pickMutation = usePickDocument(presets);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sourceOptions: SheetOption<PickerMethod>[] = [
    { value: 'takePhoto', icon: 'camera-outline', label: t('handbook.takePhoto') },
    { value: 'pickPhoto', icon: 'images-outline', label: t('handbook.pickPhoto') },
    { value: 'pickFile', icon: 'folder-open-outline', label: t('handbook.pickFile') },
  ];

  function openMenu(): void {
    if (documentCount >= MAX_DOCUMENT_COUNT) showError(t('handbook.limitReached'));
    else if (!pickMutation.isPending) setIsMenuOpen(true);
  }

  return {
    addAction: { label: t('handbook.add'), onPress: openMenu },
    isPicking: pickMutation.isPending,
    sheets: (
      <>
        {isMenuOpen && (
          <OptionSheet
            title={t('handbook.add')}
            options={sourceOptions}
            onSelect={pickMutation.mutate}
            onClose={() => setIsMenuOpen(false)}
          />
        )}
        {pickMutation.error instanceof PermissionDeniedError && (
          <CameraPermissionSheet onClose={pickMutation.reset} />
        )}
      </>
    ),
  };
}
