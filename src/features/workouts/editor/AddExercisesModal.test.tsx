import { fireEvent, render, screen } from '@testing-library/react-native';

import { AddExercisesModal } from './AddExercisesModal';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const onAdd = jest.fn();
const onClose = jest.fn();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function selectExercise(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  render(<AddExercisesModal visible onAdd={onAdd} onClose={onClose} />);
  await screen.findByRole('searchbox');
});
afterEach(() => jest.useRealTimers());

it('closes at once with nothing selected', () => {
  pressButton('Close');

  expect(onClose).toHaveBeenCalled();
});

it('selects an exercise from its preview', () => {
  pressButton('Details: Head turn');
  pressButton('Select');
  pressButton('Add 1 exercise');

  expect(onAdd).toHaveBeenCalledWith(['neckTurn']);
});

describe('with a selection', () => {
  beforeEach(() => {
    selectExercise(/Head turn/);
    selectExercise(/Shoulder roll/);
  });

  it('asks before the system back button closes it', () => {
    fireEvent(screen.getByRole('searchbox'), 'requestClose');

    expect(screen.getByText('Discard your selection?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('keeps the selection when closing is cancelled', () => {
    pressButton('Close');
    pressButton('Keep selecting');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes and drops the selection after Discard', () => {
    pressButton('Close');
    pressButton('Discard');

    expect(onClose).toHaveBeenCalled();
    expect(onAdd).not.toHaveBeenCalled();
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  it('deselects an exercise from its preview', () => {
    pressButton('Details: Head turn');
    pressButton('Deselect');
    pressButton('Add 1 exercise');

    expect(onAdd).toHaveBeenCalledWith(['shoulderRoll']);
  });

  it('restores a cleared selection in its order', () => {
    pressButton('Clear selection');
    pressButton('Undo');
    pressButton('Add 2 exercises');

    expect(onAdd).toHaveBeenCalledWith(['neckTurn', 'shoulderRoll']);
  });
});
