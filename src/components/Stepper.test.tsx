import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { Stepper } from './Stepper';

async function pressStepper(buttonName, props) {
  const onChange = jest.fn();
  await renderAsync(<Stepper label="Rest" min={0} max={30} onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  return onChange;
}

it('adds one step', async () => {
  expect(await pressStepper('Increase: Rest', { value: 10, step: 5 })).toHaveBeenCalledWith(15);
});

it('clamps a step that would pass max', async () => {
  expect(await pressStepper('Increase: Rest', { value: 28, step: 5 })).toHaveBeenCalledWith(30);
});

it('ignores a decrease at min', async () => {
  expect(await pressStepper('Decrease: Rest', { value: 0 })).not.toHaveBeenCalled();
});
