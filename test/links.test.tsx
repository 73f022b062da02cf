import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Linking, Modal } from 'react-native';

import { loadFonts } from '@/features/shell/fontStore';
import { enrollInProgram } from '@/state/enrollments';

import { advanceTime, launchApp } from './appHarness';

// Only a phone receives a link while the app runs, so these tests use the phone's navigator.

// react-native-sortables does not run on Reanimated's mock.
jest.mock('@/features/workouts/editor/SortableItems', () => ({ SortableItems: () => null }));

function flushTimers() {
  return act(() => advanceTime(500));
}

async function openScreen(path: string) {
  act(() => router.navigate(path));
  await flushTimers();
}

function sendLink(url: string) {
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return act(() => handleLink({ url }));
}

async function openLink(url: string) {
  await sendLink(url);
  await flushTimers();
}

function listStackRouteNames() {
  return screen.getRouterState().routes[0].state.routes.map(({ name }) => name);
}

beforeAll(loadFonts);

beforeEach(async () => {
  await launchApp();
  renderRouter('./app');
  await flushTimers();
});

test.each(['/', '/settings'])(
  'with no program, the start link goes from %s to the Programs tab',
  async (path) => {
    await openScreen(path);
    await openLink('napewell://start');

    expect(screen).toHavePathname('/programs');
    expect(listStackRouteNames()).toEqual(['(tabs)']);
  },
);

test('a link to a tab switches tabs', async () => {
  await openLink('napewell://progress');

  expect(screen).toHavePathname('/progress');
});

test.each([
  'napewell://',
  'napewell:///',
  'napewell://programs',
  'napewell://progress/?source=assistant',
  'napewell://start',
  'napewell://log-pain',
])('%s keeps an unsaved form', async (url) => {
  await openScreen('/diary/new');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Stiff after lunch');
  await openLink(url);

  expect(
    screen.getByDisplayValue('Stiff after lunch', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

describe('with a preview open in the exercise picker', () => {
  function listVisibleModalLabels() {
    return screen
      .UNSAFE_queryAllByType(Modal)
      .filter(({ props }) => props.visible)
      .map(({ props }) => props['aria-label']);
  }

  beforeEach(async () => {
    await act(() => enrollInProgram('gentleStart'));
    await openScreen('/quick');
    fireEvent.press(screen.getByRole('button', { name: 'Add exercises' }));
    fireEvent.press(screen.getByRole('button', { name: 'Details: Head turn' }));
  });

  test('a link dismisses the preview first', async () => {
    await sendLink('napewell://start');

    expect(listVisibleModalLabels()).toEqual(['Add exercises']);
  });

  test('a link then dismisses the picker', async () => {
    await openLink('napewell://start');

    expect(listVisibleModalLabels()).toEqual([]);
  });

  test('returning from a link presents only the picker', async () => {
    await openLink('napewell://log-pain');
    act(() => router.back());
    await flushTimers();

    expect(listVisibleModalLabels()).toEqual(['Add exercises']);
  });
});
