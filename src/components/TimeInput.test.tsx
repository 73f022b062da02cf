import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { TimeInput } from './TimeInput';

function renderPicker(props) {
  render(<TimeInput label="Time" value="09:05" {...props} />);
  return screen.UNSAFE_getByType(DateTimePicker);
}

it('passes its value to the picker in UTC', () => {
  const { value, timeZoneName } = renderPicker({ value: '21:05' }).props;
  expect([timeZoneName, value.getUTCHours(), value.getUTCMinutes()]).toEqual(['UTC', 21, 5]);
});

it('reports the picked time as zero-padded HH:mm', () => {
  const onChange = jest.fn();
  fireEvent(renderPicker({ onChange }), 'valueChange', {}, new Date('2024-01-15T00:07:00Z'));
  expect(onChange).toHaveBeenCalledWith('00:07');
});
