import Slider from '@react-native-community/slider';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ScaleSlider } from './ScaleSlider';

function renderSlider(value) {
  const onChange = jest.fn();
  render(
    <ScaleSlider
      label="Comfort"
      minLabel="Very sore"
      maxLabel="Comfortable"
      value={value}
      onChange={onChange}
    />,
  );
  return onChange;
}

it.each([
  [null, 'Not set'],
  [0, '0'],
])('reports the value %s as "%s"', (value, text) => {
  renderSlider(value);
  expect(screen.getByLabelText('Comfort')).toHaveAccessibilityValue({ text });
});

it('sets a value when the untouched thumb is tapped without moving', () => {
  const onChange = renderSlider(null);
  fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 5);
  expect(onChange).toHaveBeenCalledWith(5);
});

it('does not report an unchanged value', () => {
  const onChange = renderSlider(7);
  fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 7);
  expect(onChange).not.toHaveBeenCalled();
});

it.each([
  ['increment', [[8]], 7],
  ['decrement', [[6]], 7],
  ['increment', [], 10],
  ['decrement', [], 0],
])("a screen reader's %s reports %j from %i", (actionName, expectedCalls, value) => {
  const onChange = renderSlider(value);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(onChange.mock.calls).toEqual(expectedCalls);
});
