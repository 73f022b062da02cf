import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

let firstTapTime = 0;

test.each([
  ['on another control at the same position', 'second', { delayMs: 200, pageY: 10 }, 1],
  ['on the same control', 'first', { delayMs: 200, pageY: 0 }, 2],
  ['at another position', 'second', { delayMs: 200, pageY: 60 }, 2],
  ['after 400 ms', 'second', { delayMs: 400, pageY: 0 }, 2],
])(
  'a second tap %s gives the expected press count',
  (_, testID, { delayMs, pageY }, expectedCount) => {
    const onPress = jest.fn();
    render(
      <>
        <Touchable testID="first" onPress={onPress} />
        <Touchable testID="second" onPress={onPress} />
      </>,
    );
    firstTapTime += 10_000;
    fireEvent.press(screen.getByTestId('first'), {
      nativeEvent: { pageX: 0, pageY: 0, timestamp: firstTapTime },
    });
    fireEvent.press(screen.getByTestId(testID), {
      nativeEvent: { pageX: 0, pageY, timestamp: firstTapTime + delayMs },
    });
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
