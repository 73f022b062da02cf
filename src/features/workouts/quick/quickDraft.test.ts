import { getExercise } from '@/content/exercises';
import { sendPlayerCommand } from '@/state/session/store';

import { openDraftSession, openTrialSession, useQuickDraft } from './quickDraft';
import { advanceTime, launchApp, readSessionLogs } from '../../../../test/appHarness';
import { quickDraftSchema } from '../editor/draftSchema';

const SESSION_TIMEOUT_MS = 5 * 60_000;
const DRAFT = {
  name: '',
  items: [{ key: 'a', exerciseId: 'chinTuck', seconds: '180' }],
  restSeconds: '10',
};

beforeEach(async () => {
  await launchApp();
  useQuickDraft.setState(DRAFT);
});

it('clears the draft once its session is completed', async () => {
  openDraftSession(quickDraftSchema.parse(DRAFT));
  await advanceTime(SESSION_TIMEOUT_MS);

  expect(useQuickDraft.getState().items).toEqual([]);
});

it('keeps the draft when its session is stopped early', async () => {
  openDraftSession(quickDraftSchema.parse(DRAFT));
  await advanceTime(60_000);
  sendPlayerCommand('stop');
  await advanceTime(SESSION_TIMEOUT_MS);

  expect(await readSessionLogs()).toMatchObject([{ completed: false }]);
  expect(useQuickDraft.getState()).toEqual(DRAFT);
});

it('keeps the draft when a trial of one exercise is completed', async () => {
  openTrialSession(getExercise('chinTuck'));
  await advanceTime(SESSION_TIMEOUT_MS);

  expect(await readSessionLogs()).toMatchObject([{ completed: true }]);
  expect(useQuickDraft.getState()).toEqual(DRAFT);
});
