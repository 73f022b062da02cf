import { fireEvent, render, screen } from '@testing-library/react-native';

import { getTranslator, setInterfaceTranslator } from '@/i18n';

import { ChartScrubber } from './ChartScrubber';

function renderScrubber({ isRtl }) {
  setInterfaceTranslator({ ...getTranslator(), isRtl });
  const selection = { index: 3, selectIndex: jest.fn() };
  render(
    <ChartScrubber
      label="Chart"
      valueText="Today"
      bucketCount={7}
      bucketWidth={40}
      selection={selection}
    />,
  );
  return selection.selectIndex;
}

function sendTouch(eventName, nativeEvent) {
  fireEvent(screen.getByLabelText('Chart'), eventName, { nativeEvent });
}

test.each([
  [false, 1],
  [true, 5],
])(
  'with isRtl %s, a touch on the second bucket from the left selects index %i',
  (isRtl, expected) => {
    const selectIndex = renderScrubber({ isRtl });
    sendTouch('responderGrant', { locationX: 50, pageX: 90 });
    expect(selectIndex).toHaveBeenCalledWith(expected);
  },
);

test('a drag follows the finger over another view', () => {
  const selectIndex = renderScrubber({ isRtl: false });
  sendTouch('responderGrant', { locationX: 50, pageX: 90 });
  sendTouch('responderMove', { locationX: 5, pageX: 170 });
  expect(selectIndex).toHaveBeenLastCalledWith(3);
});

test.each([
  ['increment', 4],
  ['decrement', 2],
])('the screen reader action %s selects index %i', (actionName, expected) => {
  const selectIndex = renderScrubber({ isRtl: false });
  fireEvent(screen.getByLabelText('Chart'), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(selectIndex).toHaveBeenCalledWith(expected);
});
