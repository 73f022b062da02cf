import { getDatabase } from './database';
import { resetDisclaimer } from './disclaimer';
import { sendPlayerCommand } from './session/store';
import { clearShortcutInbox } from './shortcuts';
import { advanceTime, getSession, LAUNCH_TIME, relaunchApp } from '../../test/appHarness';
import { launchWithSurfaces } from '../../test/surfaceHarness';

let app;

async function sendMessage(fields, name = `${fields.id}.json`) {
  app.addInboxFile({ name, text: JSON.stringify({ at: Date.now(), ...fields }) });
  await advanceTime(0);
}

function readDiary() {
  return getDatabase().read((db) => db.userRecords.selectDiaryEntries());
}

function failDiaryInserts() {
  app.services.connection.failWhen = (sql) => sql.startsWith('insert into "diary_entries"');
}

describe('the pain shortcut', () => {
  beforeEach(async () => {
    app = await launchWithSurfaces();
  });

  test('stores pain 6 as comfort 4 with source shortcut', async () => {
    await sendMessage({ type: 'pain', id: 'a', pain: 6 });
    expect(await readDiary()).toMatchObject([
      { comfort: 4, source: 'shortcut', stiffness: null, headache: null },
    ]);
  });

  test('dates the entry by the time of the report, not of the import', async () => {
    await sendMessage({ type: 'pain', id: 'a', pain: 6, at: Date.parse('2027-01-04T23:30:00Z') });
    expect(await readDiary()).toMatchObject([{ localDate: '2027-01-04' }]);
  });

  test('stores an entry that is delivered twice once', async () => {
    await sendMessage({ type: 'pain', id: 'a', pain: 6 });
    await sendMessage({ type: 'pain', id: 'a', pain: 6 }, 'copy.json');
    expect(await readDiary()).toHaveLength(1);
  });

  test('imports a valid entry behind malformed and out-of-range ones', async () => {
    const inboxFiles = [
      { name: 'a.json', text: '{"type":' },
      {
        name: 'b.json',
        text: JSON.stringify({ type: 'pain', id: 'b', at: LAUNCH_TIME, pain: 11 }),
      },
    ];
    app.store.setState({ inboxFiles });
    await sendMessage({ type: 'pain', id: 'c', pain: 0 });
    expect(await readDiary()).toMatchObject([{ id: 'c', comfort: 10 }]);
    expect(app.getRecorded().inboxFiles).toEqual([]);
  });

  test('loses nothing when the app dies before the insert', async () => {
    failDiaryInserts();
    await sendMessage({ type: 'pain', id: 'a', pain: 6 });
    expect(await readDiary()).toEqual([]);
    app.services.connection.failWhen = () => false;
    await relaunchApp(app.services);
    await advanceTime(0);
    expect(await readDiary()).toHaveLength(1);
  });

  test('duplicates nothing when the app dies between the insert and the deletion', async () => {
    jest.spyOn(app.services.shortcutInbox, 'deleteFile').mockRejectedValueOnce(new Error('killed'));
    await sendMessage({ type: 'pain', id: 'a', pain: 6 });
    await relaunchApp(app.services);
    await advanceTime(0);
    expect(await readDiary()).toHaveLength(1);
    expect(app.getRecorded().inboxFiles).toEqual([]);
  });

  test('clearShortcutInbox removes an entry that is still queued', async () => {
    failDiaryInserts();
    await sendMessage({ type: 'pain', id: 'a', pain: 6 });
    await clearShortcutInbox();
    expect(app.getRecorded().inboxFiles).toEqual([]);
  });
});

describe('the start shortcut', () => {
  test('starts speaking with no screen', async () => {
    app = await launchWithSurfaces();
    await sendMessage({ type: 'start', id: 'a' });
    expect(app.getRecorded().hasStarted).toBe(true);
    expect(app.services.speaker.utterances).toHaveLength(1);
  });

  test('shows the Live Activity before answering, while iOS still permits starting one', async () => {
    app = await launchWithSurfaces();
    const showSession = jest.spyOn(app.services.lockScreen, 'showSession');
    const reportStartResult = jest.spyOn(app.services.shortcutInbox, 'reportStartResult');
    await sendMessage({ type: 'start', id: 'a' });
    expect(showSession.mock.invocationCallOrder[0]).toBeLessThan(
      reportStartResult.mock.invocationCallOrder[0],
    );
  });

  test('starts a workout that was requested before the launch', async () => {
    app = await launchWithSurfaces();
    const text = JSON.stringify({ type: 'start', id: 'a', at: Date.now() });
    app.store.setState({ inboxFiles: [{ name: 'a.json', text }] });
    await relaunchApp(app.services, 3000);
    await advanceTime(0);
    expect(getSession().status).toBe('running');
  });

  test('resumes a paused session', async () => {
    app = await launchWithSurfaces();
    await sendMessage({ type: 'start', id: 'a' });
    const { id } = getSession().header;
    sendPlayerCommand('pause');
    await sendMessage({ type: 'start', id: 'b' });
    expect(getSession()).toMatchObject({ header: { id }, player: { pauseReason: null } });
  });

  test('discards a request that is a minute old', async () => {
    app = await launchWithSurfaces();
    await sendMessage({ type: 'start', id: 'a', at: Date.now() - 60_000 });
    expect(getSession()).toBeNull();
    expect(app.getRecorded().inboxFiles).toEqual([]);
  });

  test('asks for the foreground when there is no program', async () => {
    app = await launchWithSurfaces({ isEnrolled: false });
    await sendMessage({ type: 'start', id: 'a' });
    expect(app.getRecorded().hasStarted).toBe(false);
  });

  test('asks for the foreground before the disclaimer is accepted', async () => {
    app = await launchWithSurfaces();
    await resetDisclaimer();
    await sendMessage({ type: 'start', id: 'a' });
    expect(app.getRecorded().hasStarted).toBe(false);
  });
});
