import { useRecyclingState } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACING, type ColorName } from '@/constants/tokens';
import { useArchiveAction, useCompletionAction } from '@/hooks/useTaskActions';
import { useThemeColors } from '@/hooks/useThemeColors';

import { TaskRow, type TaskRowProps } from './TaskRow';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

const ACTION_WIDTH = 96;
const TRIGGER_DISTANCE = 80;
// A quarter of the library's default mass halves the time that the row takes to close.
const SPRING_OPTIONS = { mass: 0.5 };

function SwipeAction({ icon, label, color }: { icon: IconName; label: string; color: ColorName }): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: colors[color] }]}>
      <Icon name={icon} color="onFill" />
      <AppText variant="badge" color="onFill" isCentered>
        {label}
      </AppText>
    </View>
  );
}

/** A `TaskRow` that a right swipe completes and a left swipe archives. The task's detail has buttons for both. */
export const SwipeableTaskRow = memo(function SwipeableTaskRow({
  task,
  ...rowProps
}: TaskRowProps): ReactNode {
  const colors = useThemeColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [task.id]);
  const completionAction = useCompletionAction(task);
  const archiveAction = useArchiveAction(task);

  // FlashList reuses this instance, including its swipe offset, for other tasks.
  useEffect(() => swipeableRef.current?.reset(), [task.id]);

  function handleSwipe(direction: SwipeDirection): void {
    const action = direction === SwipeDirection.RIGHT ? completionAction : archiveAction;
    action.onPress();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      animationOptions={SPRING_OPTIONS}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => (
        <SwipeAction
          icon={task.done ? 'arrow-undo-outline' : 'checkmark'}
          label={completionAction.label}
          color="success"
        />
      )}
      renderRightActions={() => (
        <SwipeAction icon="archive-outline" label={archiveAction.label} color="primary" />
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {/* The row moves with the pointer, so the release of a swipe must not count as a press. */}
      <TaskRow task={task} isPressIgnored={isSwiping} {...rowProps} />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
  },
});
