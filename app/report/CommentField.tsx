import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { ImeSafeInput } from '@/components/forms/ImeSafeInput';
import { useInputBoxStyle } from '@/components/forms/useInputBoxStyle';
import { SPACING } from '@/constants/tokens';
import { longTextSchema } from '@/domain/fieldSchemas';

interface CommentFieldProps {
  comment: string;
  onChange(comment: string): void;
}

export function CommentField({ comment, onChange }: CommentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const error = longTextSchema.safeParse(comment).error?.issues[0];
  const boxStyle = useInputBoxStyle({ hasError: error !== undefined, isFocused });

  return (
    <FieldFrame label={t('report.comment')} hint={error ? undefined : t('report.commentHint')} error={error}>
      <ImeSafeInput
        aria-label={t('report.comment')}
        placeholder={t('report.commentPlaceholder')}
        multiline
        value={comment}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[boxStyle, styles.input]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 96,
    maxHeight: 160,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
