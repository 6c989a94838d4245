import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveGuard {
  /** True while a navigation away from the screen awaits confirmation. */
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
}

/** While `isEnabled`, suspends any navigation that would remove the screen, including the back gesture. */
export function useLeaveGuard(isEnabled: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return {
    isConfirming: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
  };
}
