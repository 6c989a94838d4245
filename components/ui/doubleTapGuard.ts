import type { NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

type Tap = Pick<NativeTouchEvent, 'timestamp' | 'pageX' | 'pageY'>;

// Shared by all controls, because the second tap reaches whichever control has replaced the first one.
let previousTap: Tap | undefined;

/** Records a touch, and returns whether it is the second half of a double tap. */
export function detectDoubleTap({ timestamp, pageX, pageY }: Tap): boolean {
  const isDoubleTap =
    previousTap !== undefined &&
    timestamp - previousTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_DISTANCE;
  previousTap = { timestamp, pageX, pageY };
  return isDoubleTap;
}
