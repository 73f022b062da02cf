import type { Cue, PacingTone } from '@/domain/player/types';

type Sound = Cue | PacingTone;

const SOUND_SOURCES: Readonly<Record<Sound, number>> = {
  countdown: require('../assets/sounds/countdown.wav'),
  start: require('../assets/sounds/start.wav'),
  halfway: require('../assets/sounds/halfway.wav'),
  ending: require('../assets/sounds/ending.wav'),
  switch: require('../assets/sounds/switch.wav'),
  rest: require('../assets/sounds/rest.wav'),
  finish: require('../assets/sounds/finish.wav'),
  rise: require('../assets/sounds/rise.wav'),
  fall: require('../assets/sounds/fall.wav'),
};

/** Sounds load during the first announcement, so that they do not delay its first word. */
const PRELOAD_DELAY_MS = 500;

/** Holds one player per sound for the length of a session. */
export function createSoundPool<Player>(
  createPlayer: (source: number) => Player,
  releasePlayer: (player: Player) => void,
) {
  const players = new Map<Sound, Player>();
  let preloadTimer: ReturnType<typeof setTimeout> | undefined;

  function getPlayer(sound: Sound): Player {
    const player = players.get(sound) ?? createPlayer(SOUND_SOURCES[sound]);
    players.set(sound, player);
    return player;
  }

  return {
    getPlayer,
    schedulePreload(): void {
      const sounds = Object.keys(SOUND_SOURCES) as Sound[];
      clearTimeout(preloadTimer);
      preloadTimer = setTimeout(() => sounds.forEach(getPlayer), PRELOAD_DELAY_MS);
    },
    releasePlayers(): void {
      clearTimeout(preloadTimer);
      players.forEach(releasePlayer);
      players.clear();
    },
  };
}
