import { useState } from 'react';
import { View } from 'react-native';

/** The part of expo-video's player that the app uses. The real module throws on import in Jest. */
export class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  duration = 0;
  private readonly statusListeners = new Set<(event: { status: string }) => void>();

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(_eventName: 'statusChange', listener: (event: { status: string }) => void) {
    this.statusListeners.add(listener);
    return { remove: () => this.statusListeners.delete(listener) };
  }

  emitStatus(status: string) {
    this.status = status;
    this.statusListeners.forEach((listener) => listener({ status }));
  }
}

export function useVideoPlayer(_source: unknown, configure: (player: FakeVideoPlayer) => void) {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer();
    configure(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView(props: object) {
  return <View {...props} />;
}
