import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '../Touchable';

let startTime = 0;

test.each([
  ['ignores a quick tap at the same point', { delayMs: 150, pageX: 5, isRepeatable: false }, 0],
  ['accepts a later tap at the same point', { delayMs: 400, pageX: 5, isRepeatable: false }, 1],
  ['accepts a quick tap at another point', { delayMs: 150, pageX: 60, isRepeatable: false }, 1],
  ['accepts a quick tap if it is repeatable', { delayMs: 150, pageX: 5, isRepeatable: true }, 1],
])(
  'a control that replaces the tapped one %s',
  (_description, { delayMs, pageX, isRepeatable }, expectedCount) => {
    const onPress = jest.fn();
    startTime += 10_000;
    render(<Touchable onPress={() => {}} />);
    fireEvent.press(screen.getByRole('button'), {
      nativeEvent: { timestamp: startTime, pageX: 0, pageY: 0 },
    });
    render(<Touchable isRepeatable={isRepeatable} onPress={onPress} />);

    fireEvent.press(screen.getByRole('button'), {
      nativeEvent: { timestamp: startTime + delayMs, pageX, pageY: 0 },
    });

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
