import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticKind } from '../AppServices';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export function playDeviceHaptic(kind: HapticKind): void {
  // Haptics are optional feedback, so a device without them is not an error.
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
