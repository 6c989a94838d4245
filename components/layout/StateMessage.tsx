import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/tokens';
import type { LabeledAction } from '@/hooks/useToast';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';

export interface StateMessageProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
  /** Shown only together with `action`. */
  secondaryAction?: LabeledAction;
}

/** An empty, no-match or error state: an icon, one sentence and the next action. */
export function StateMessage({ icon, message, tone, action, secondaryAction }: StateMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} tone={tone} isLarge />
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && (
        <View style={styles.actions}>
          <Button style={styles.action} {...action} />
          {secondaryAction && <TextButton {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: 32 },
  actions: { marginTop: SPACING.xs },
  action: { paddingHorizontal: SPACING.xl },
});
