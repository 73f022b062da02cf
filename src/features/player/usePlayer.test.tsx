import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { startSession } from '@/state/session/start';

import { CountdownRing } from './CountdownRing';
import { ExerciseText } from './ExerciseText';
import { PlayerClip } from './PlayerClip';
import { PlayerHeader } from './PlayerHeader';
import { advanceTime, launchApp } from '../../../test/appHarness';

const onRender = jest.fn();
let services;

function getCountdown() {
  return screen.getByTestId('player-countdown', { includeHiddenElements: true });
}

beforeEach(async () => {
  services = await launchApp();
  await startSession({
    kind: 'quick',
    items: [{ exerciseId: 'sideNeckStretch', seconds: 60, restSeconds: 0 }],
  });
  await advanceTime(5000);
  const parts = Object.entries({ CountdownRing, ExerciseText, PlayerClip, PlayerHeader });
  render(
    <>
      {parts.map(([name, Part]) => (
        <Profiler key={name} id={name} onRender={onRender}>
          <Part />
        </Profiler>
      ))}
    </>,
  );
  await act(() => advanceTime(0));
  onRender.mockClear();
});

test('a countdown tick redraws the countdown alone', async () => {
  await act(() => advanceTime(10_000));

  expect(getCountdown()).toHaveTextContent('50');
  expect(new Set(onRender.mock.calls.map(([name]) => name))).toEqual(new Set(['CountdownRing']));
});

describe('after ten seconds in the background', () => {
  beforeEach(async () => {
    services.device.isInBackground = () => true;
    // The ring finishes the animation that it has begun.
    await act(() => advanceTime(1000));
    onRender.mockClear();
    await act(() => advanceTime(9000));
  });

  test('ticks redraw nothing', () => {
    expect(onRender).not.toHaveBeenCalled();
  });

  test('the countdown is current as soon as the app returns', () => {
    services.device.isInBackground = () => false;
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(getCountdown()).toHaveTextContent('50');
  });
});
