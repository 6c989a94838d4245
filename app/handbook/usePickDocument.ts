import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/contexts/TodayContext';
import { isImageType, type DocumentInput } from '@/domain/document';
import { useDateFormatter } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { DocumentTooLargeError, prepareDocumentFile } from '@/services/files/documentFiles';
import { PermissionDeniedError, type FilePicker, type PickedFile } from '@/services/files/FilePicker';
import { removeFileExtension } from '@/utils/fileName';

import type { StackParamList } from '../navigation/types';

export type PickerMethod = keyof FilePicker;
export type DocumentPresets = Partial<Pick<DocumentInput, 'customerId' | 'category'>>;

/**
 * Runs a picker and opens the form for its file. The result is null on cancellation. Errors appear in a toast,
 * except `PermissionDeniedError`, which the caller shows.
 */
export function usePickDocument(
  presets: DocumentPresets = {},
): UseMutationResult<PickedFile | null, Error, PickerMethod> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { showError } = useToast();

  function suggestValues(file: PickedFile, method: PickerMethod): DocumentInput {
    return {
      // iOS file names are decomposed: ガ arrives as カ and a combining mark.
      title:
        method === 'pickFile'
          ? removeFileExtension(file.name).normalize('NFC')
          : t('handbook.photoTitle', { date: formatDate(today) }),
      category: presets.category ?? (isImageType(file.mimeType) ? 'photo' : 'other'),
      customerId: presets.customerId ?? null,
    };
  }

  return useMutation({
    async mutationFn(method) {
      const pickedFile = await services.filePicker[method]();
      return pickedFile && prepareDocumentFile(services, pickedFile);
    },
    onSuccess(file, method) {
      if (file === null) return;
      const params: StackParamList['NewDocument'] = { file, suggestedValues: suggestValues(file, method) };
      navigation.dispatch(StackActions.push('NewDocument', params));
    },
    onError(error) {
      if (error instanceof PermissionDeniedError) return;
      showError(t(error instanceof DocumentTooLargeError ? 'handbook.tooLarge' : 'handbook.pickFailed'));
    },
  });
}
