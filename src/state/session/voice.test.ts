import Toast from 'react-native-toast-message';

import { getExercise } from '@/content/exercises';
import { estimateReadingMs } from '@/domain/voice';
import { getTranslator } from '@/i18n';

import { advanceTime, getSession, launchApp } from '../../../test/appHarness';
import { updateSettings } from '../settings';
import { startSession } from './start';
import { sendPlayerCommand } from './store';
import { speakWithWatchdog } from '../voice/watchdog';

const ITEMS = [
  { exerciseId: 'chinTuck', seconds: 20, restSeconds: 5 },
  { exerciseId: 'sideNeckStretch', seconds: 10, restSeconds: 5 },
];

function getAnnouncement(exerciseId: string) {
  const { t } = getTranslator();
  const { titleKey, instructionKey } = getExercise(exerciseId);
  return `${t(titleKey)}. ${t(instructionKey)}`;
}

const READING_MS = estimateReadingMs(getAnnouncement('chinTuck'));

let services;
let showToast;

beforeEach(async () => {
  services = await launchApp();
  showToast = jest.spyOn(Toast, 'show').mockClear();
});

async function startAndRun(durationMs: number) {
  await startSession({ kind: 'quick', items: ITEMS });
  await advanceTime(durationMs);
}

async function expectAnnouncementToLast(durationMs: number) {
  await startAndRun(durationMs - 1);
  expect(getSession().player.phase).toBe('announce');
  await advanceTime(1);
  expect(getSession().player.phase).toBe('countdown');
}

test('the coach speaks a whole session in order', async () => {
  await updateSettings({ spokenPacingOn: false });
  await startAndRun(120_000);
  const countdown = ['Three', 'Two', 'One'];
  expect(services.speaker.getTexts()).toEqual([
    getAnnouncement('chinTuck'),
    ...countdown,
    'Halfway',
    'Rest. One more to go.',
    getAnnouncement('sideNeckStretch').replace('. ', '. Left side first. '),
    ...countdown,
    'Switch sides. Right side.',
    ...countdown,
    'Session complete. Well done.',
  ]);
});

test('with a screen reader on, the coach lets it speak first', async () => {
  services.device.isScreenReaderEnabled = async () => true;
  await startAndRun(3000);
  expect(services.speaker.utterances[0].at - getSession().header.startedAt).toBe(2500);
});

test('a slow voice is heard to its end', async () => {
  services.speaker.durationMs = 45_500;
  await expectAnnouncementToLast(45_500);
});

test.each(['error', 'dead'])(
  'with an engine in mode "%s", the announcement lasts a reading time',
  async (mode) => {
    services.speaker.mode = mode;
    await expectAnnouncementToLast(READING_MS);
  },
);

test.each(['error', 'dead'])(
  'an engine in mode "%s" is tried once and reported once',
  async (mode) => {
    services.speaker.mode = mode;
    await startAndRun(120_000);
    expect([
      getSession().status,
      services.speaker.utterances.length,
      showToast.mock.calls.length,
    ]).toEqual(['saved', 1, 1]);
  },
);

test('an engine whose isSpeaking() never settles does not block the session', async () => {
  Object.assign(services.speaker, { mode: 'dead', isSpeaking: () => new Promise(() => {}) });
  await startAndRun(120_000);
  expect(getSession().status).toBe('saved');
});

test('an engine that speaks but omits onDone keeps coaching', async () => {
  services.speaker.mode = 'noDoneCallback';
  await startAndRun(120_000);
  expect(services.speaker.getTexts()).toContain('Session complete. Well done.');
});

test('a late callback from a stopped utterance does not start the timer', async () => {
  await startAndRun(500);
  sendPlayerCommand('skip');
  services.speaker.utterances[0].callbacks.onDone();
  expect(getSession().player.phase).toBe('announce');
});

test('with voice off, the announcement lasts a reading time', async () => {
  await updateSettings({ voiceOn: false });
  await expectAnnouncementToLast(READING_MS);
});

test('with voice off, cues are sounds and vibrations alone', async () => {
  await updateSettings({ voiceOn: false, spokenPacingOn: false });
  await startAndRun(120_000);
  const expectedCues = new Set([
    'countdown',
    'start',
    'halfway',
    'ending',
    'rest',
    'switch',
    'finish',
  ]);
  expect(services.speaker.utterances).toEqual([]);
  expect(new Set(services.cues.playSound.mock.calls.flat())).toEqual(expectedCues);
  expect(new Set(services.cues.vibrate.mock.calls.flat())).toEqual(expectedCues);
});

test.each([
  ['soundOn', 'playSound'],
  ['hapticsOn', 'vibrate'],
])('with %s false, %s is never called', async (setting, method) => {
  await updateSettings({ [setting]: false });
  await startAndRun(120_000);
  expect(services.cues[method]).not.toHaveBeenCalled();
});

test('switching the voice off silences the current announcement', async () => {
  await startAndRun(500);
  await updateSettings({ voiceOn: false });
  expect(await services.speaker.isSpeaking()).toBe(false);
});

test('a missing voice gives the device language, in text and voice, with one toast', async () => {
  await updateSettings({ voiceLanguage: 'fi' });
  await startAndRun(120_000);
  expect(services.speaker.utterances[0]).toMatchObject({
    language: 'en',
    text: getAnnouncement('chinTuck'),
  });
  expect(showToast).toHaveBeenCalledTimes(1);
});

test('cancelling an earlier voice sample does not silence the session', async () => {
  const cancelSample = speakWithWatchdog({ text: 'Sample', language: 'en', rate: 1 }, jest.fn());
  await startAndRun(200);
  cancelSample();
  expect(await services.speaker.isSpeaking()).toBe(true);
});

test('the session publishes that its voice has failed', async () => {
  services.speaker.mode = 'error';
  await startAndRun(1);
  expect(getSession().hasVoiceFailed).toBe(true);
});

test('a call silences the voice and pauses the session', async () => {
  await startAndRun(500);
  services.interruptions.emit();
  expect([await services.speaker.isSpeaking(), getSession().player.pauseReason]).toEqual([
    false,
    'interruption',
  ]);
});

test('the audio is released after the closing words', async () => {
  await startAndRun(120_000);
  expect([getSession().usesAudio, services.cues.release.mock.calls.length]).toEqual([false, 1]);
});

test('the audio is released at once on stop', async () => {
  await startAndRun(500);
  sendPlayerCommand('stop');
  expect([getSession().usesAudio, services.cues.release.mock.calls.length]).toEqual([false, 1]);
});
