import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { loadFonts } from '@/features/shell/fontStore';
import { restoreBackup } from '@/state/backup';
import { resetDisclaimer } from '@/state/disclaimer';
import { saveSubscription } from '@/state/entitlement';

import { advanceTime, launchApp } from './appHarness';
import { createFakeBilling } from './fakes/billing';
import backup from './fixtures/backup-v1.json';
import { listYogaFaults } from './yogaFaults';

// The Chromium tests run the .web files. These run the phone's files in the phone's navigator.

// react-native-sortables does not run on Reanimated's mock.
jest.mock('@/features/workouts/editor/SortableItems', () => ({ SortableItems: () => null }));

const UNRATED_LOG = backup.sessionLogs.find(({ feedback }) => feedback === null);

const ROUTE_TEXTS = [
  ['/', 'Tip of the day'],
  ['/start', 'Pause'],
  [`/feedback/${UNRATED_LOG.id}`, 'How did that feel?'],
  ['/programs', 'My routines'],
  ['/programs/gentleStart', 'First moves'],
  ['/programs/gentleStart/1', 'Shoulder roll'],
  ['/progress', 'Best streak'],
  [`/history/${backup.sessionLogs[0].id}`, 'Planned'],
  ['/exercises', 'Shoulder roll'],
  ['/exercises/chinTuck', 'Why it helps'],
  ['/quick', 'No exercises yet'],
  [`/routines/${backup.routines[0].id}`, backup.routines[0].name],
  [`/routines/${backup.routines[0].id}/edit`, 'Rest between exercises'],
  ['/diary', 'Comfort'],
  ['/diary/new', 'Systolic'],
  ['/log-pain', 'Log neck pain'],
  ['/paywall', 'Manage subscription'],
  ['/settings', 'Export diary'],
  ['/settings/language', 'Deutsch'],
  ['/unknown', 'Nothing here'],
];

/** Such a string is an error on a phone, and is silent in a browser's release build. */
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => type === 'View').flatMap(({ children }) =>
    children.filter((child) => typeof child === 'string'),
  );
}

async function expectRouteToShow(initialUrl: string, text: string) {
  renderRouter('./app', { initialUrl });
  await act(() => advanceTime(100));
  expect(await screen.findAllByText(text, { includeHiddenElements: true })).not.toHaveLength(0);
  expect(listStringsOutsideText()).toEqual([]);
  expect(listYogaFaults(screen.toJSON())).toEqual([]);
}

beforeAll(loadFonts);

beforeEach(async () => {
  await launchApp({ billing: createFakeBilling() });
  await restoreBackup(backup);
  await saveSubscription({ productId: 'yearly', expiresAt: Date.parse('2028-01-01') });
});

test.each(ROUTE_TEXTS)('%s renders with the phone components', (path, text) =>
  expectRouteToShow(path, text),
);

test.each(['/start', '/unknown'])(
  '%s shows onboarding until the disclaimer is accepted',
  async (path) => {
    await resetDisclaimer();
    await expectRouteToShow(path, 'Before you start');
  },
);
