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
