import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ExerciseClip } from './ExerciseClip';

jest.mock('expo-video', () => jest.requireActual('../../test/fakes/expoVideo'));
jest.mock('@/content/clips', () => ({ CLIPS: { chinTuck: 1, neckTurn: 2 } }));

const NOW = 1_800_000_000_000;
const CLIP_SECONDS = 6;

function Clip(props) {
  return <ExerciseClip exerciseId="chinTuck" label="Chin tuck" playing {...props} />;
}

function renderLoadedClip(props = {}) {
  render(<Clip {...props} />);
  const { player } = screen.getByTestId('clip-video').props;
  player.duration = CLIP_SECONDS;
  act(() => player.emitStatus('readyToPlay'));
  return player;
}

function renderVisibleClip(props = {}) {
  const player = renderLoadedClip(props);
  fireEvent(screen.getByTestId('clip-video'), 'firstFrameRender');
  return player;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

it('is one labelled image to a screen reader', () => {
  render(<Clip />);
  expect(screen.getByRole('img', { name: 'Chin tuck' })).toBeOnTheScreen();
});

it('loops muted and mixes with other audio', () => {
  expect(renderVisibleClip()).toMatchObject({
    playing: true,
    loop: true,
    muted: true,
    audioMixingMode: 'mixWithOthers',
  });
});

describe('the poster', () => {
  it('covers a loaded video that has no frame yet', () => {
    renderLoadedClip();
    expect(screen.getByTestId('clip-poster')).toBeOnTheScreen();
  });

  it('is removed at the first frame', () => {
    renderVisibleClip();
    expect(screen.queryByTestId('clip-poster')).toBeNull();
  });

  it('does not flash during a seek', () => {
    const player = renderVisibleClip();
    act(() => player.emitStatus('loading'));
    expect(screen.queryByTestId('clip-poster')).toBeNull();
  });

  it('returns after a playback error', () => {
    const player = renderVisibleClip();
    act(() => player.emitStatus('error'));
    expect(screen.getByTestId('clip-poster')).toBeOnTheScreen();
  });

  it('covers the next exercise while it loads', () => {
    renderVisibleClip();
    screen.rerender(<Clip exerciseId="neckTurn" />);
    expect(screen.getByTestId('clip-poster')).toBeOnTheScreen();
  });

  it.each([{ videoOn: false }, { exerciseId: 'withoutClip' }])(
    'replaces the video for %j',
    (props) => {
      render(<Clip {...props} />);
      expect(screen.getByTestId('clip-poster')).toBeOnTheScreen();
      expect(screen.queryByTestId('clip-video')).toBeNull();
    },
  );
});

describe('playback', () => {
  it('starts at the position that startedAt implies', () => {
    expect(renderVisibleClip({ startedAt: NOW - 14_000 }).currentTime).toBe(2);
  });

  it('reaches position 0 at a future startedAt', () => {
    expect(renderVisibleClip({ startedAt: NOW + 1000 }).currentTime).toBe(CLIP_SECONDS - 1);
  });

  it('seeks when startedAt changes', () => {
    const player = renderVisibleClip();
    player.currentTime = 4;
    screen.rerender(<Clip startedAt={NOW} />);
    expect(player.currentTime).toBe(0);
  });

  it('waits at position 0 while paused', () => {
    const player = renderVisibleClip({ startedAt: NOW - 1000 });
    screen.rerender(<Clip startedAt={NOW - 1000} playing={false} />);
    jest.advanceTimersByTime(3000);
    expect(player).toMatchObject({ playing: false, currentTime: 0 });
  });

  it('pauses in position when startedAt is null', () => {
    const player = renderVisibleClip();
    player.currentTime = 4;
    screen.rerender(<Clip playing={false} />);
    expect(player).toMatchObject({ playing: false, currentTime: 4 });
  });

  it('seeks and resumes when the app returns to the foreground', () => {
    const player = renderVisibleClip({ startedAt: NOW });
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    player.pause();
    jest.setSystemTime(NOW + 21_000);
    handleAppStateChange('active');
    expect(player).toMatchObject({ playing: true, currentTime: 3 });
  });

  it('corrects drift', () => {
    const player = renderVisibleClip({ startedAt: NOW });
    player.currentTime = 0.5;
    jest.advanceTimersByTime(1000);
    expect(player.currentTime).toBe(1);
  });

  it('leaves drift late in the clip for the next loop', () => {
    const player = renderVisibleClip({ startedAt: NOW - 4000 });
    player.currentTime = 4.5;
    jest.advanceTimersByTime(1000);
    expect(player.currentTime).toBe(4.5);
  });

  it('tolerates a small drift across the loop boundary', () => {
    const player = renderVisibleClip({ startedAt: NOW - 4900 });
    player.currentTime = 0.1;
    jest.advanceTimersByTime(1000);
    expect(player.currentTime).toBe(0.1);
  });

  it('never seeks when startedAt is null', () => {
    const player = renderVisibleClip();
    player.currentTime = 4;
    jest.advanceTimersByTime(3000);
    expect(player.currentTime).toBe(4);
  });
});
