import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '@/hooks/useToast';

import { Sheet } from './Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A non-destructive alternative, shown above the confirm button. */
  alternativeAction?: LabeledAction;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
  /** Details shown below the message. */
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  alternativeAction,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {alternativeAction && <Button variant="surface" {...alternativeAction} />}
          <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button variant="surface" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
