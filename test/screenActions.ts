import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

type Name = string | RegExp;

// A screen mounts its queries in at most this many consecutive renders.
const RENDER_PASS_COUNT = 6;

/** Advances the fake clock by `durationMs` and runs the timers that become due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes the pending queries, writes and renders. */
export async function flushUpdates(): Promise<void> {
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) await advanceTime(1);
}

export async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(name));
  await flushUpdates();
}

/** Replaces the text of the input whose accessible name is `label`. */
export async function enterText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Opens the date field whose name starts with `label`, and picks a local ISO date or date-time. */
export async function pickDate(label: string, localValue: string): Promise<void> {
  await pressButton(new RegExp(`^${label}`));
  await enterText('Date picker', localValue);
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** Goes back as the native header button or the back gesture does. */
export async function navigateBack(): Promise<void> {
  const topScreen = screen.UNSAFE_root.findAll((node) => String(node.type) === 'RNSScreen').at(-1);
  if (!topScreen) throw new Error('No RNSScreen is mounted');
  await act(async () => topScreen.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
  await flushUpdates();
}
