import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { startSession } from '@/state/session/start';

import { CountdownRing } from './CountdownRing';
import { ExerciseText } from './ExerciseText';
import { PlayerClip } from './PlayerClip';
import { PlayerHeader } from './PlayerHeader';
import { advanceTime, launchApp } from '../../../test/appHarness';

test('a countdown tick redraws the countdown alone', async () => {
  await launchApp();
  await startSession({
    kind: 'quick',
    items: [{ exerciseId: 'sideNeckStretch', seconds: 60, restSeconds: 0 }],
  });
  await advanceTime(5000);
  const onRender = jest.fn();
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

  await act(() => advanceTime(10_000));

  expect(screen.getByTestId('player-countdown', { includeHiddenElements: true })).toHaveTextContent(
    '50',
  );
  expect(new Set(onRender.mock.calls.map(([name]) => name))).toEqual(new Set(['CountdownRing']));
});
