import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useIsLocked } from '@/contexts/LockContext';
import { useServices } from '@/contexts/ServicesContext';

/** Opens the task of a tapped notification as soon as the app is unlocked. Mount it once. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { notificationScheduler } = useServices();
  const isLocked = useIsLocked();
  const [lastTap, setLastTap] = useState<{ taskId: string } | null>(null);
  const handledTapRef = useRef(lastTap);

  useEffect(
    () => notificationScheduler.subscribeToTaps((taskId) => setLastTap({ taskId })),
    [notificationScheduler],
  );

  useEffect(() => {
    if (lastTap === null || lastTap === handledTapRef.current || isLocked) return;
    handledTapRef.current = lastTap;
    // A push keeps any open form, with its input, below the task.
    navigation.dispatch(StackActions.push('TaskDetail', lastTap));
  }, [lastTap, isLocked, navigation]);
}
