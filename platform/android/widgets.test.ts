import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { createSampleWidgetContent, WIDGET_STATUSES } from '../../test/widgetFixtures';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const WIDGET_INFO = { widgetName: 'TodayWidget', widgetId: 1, width: 160 };
const nativeWidgetModule = { getWidgetInfo: async () => [WIDGET_INFO], drawWidgetById: jest.fn() };

// The library selects its native module on import.
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.AndroidWidget = nativeWidgetModule;
const { androidWidgets, registerWidgetTask } = jest.requireActual('./widgets');

const listNodes = (node) => [node, ...node.children.flatMap(listNodes)];
const getDrawnTree = () => nativeWidgetModule.drawWidgetById.mock.lastCall[0].light;
const listDrawnTexts = () => listNodes(getDrawnTree()).flatMap(({ props }) => props.text ?? []);

async function runPeriodicUpdate(width = WIDGET_INFO.width) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  registerWidgetTask();
  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  await provideTask()({ ...WIDGET_INFO, width, widgetAction: 'WIDGET_UPDATE' });
}

beforeEach(() => AsyncStorage.clear());

test.each(WIDGET_STATUSES)('draws the %s state at once', async (status) => {
  const content = createSampleWidgetContent(status);
  await androidWidgets.replaceTimeline([{ startsAt: 0, content }]);
  expect(listDrawnTexts()).toEqual([
    content.overline,
    content.title,
    content.statusText,
    '3 sessions this week',
    '4-day streak',
  ]);
});

test('a periodic update draws the entry that has come due', async () => {
  jest.useFakeTimers({ now: 0 });
  await androidWidgets.replaceTimeline([
    { startsAt: 0, content: createSampleWidgetContent('done') },
    { startsAt: 1000, content: createSampleWidgetContent('ready') },
  ]);
  jest.setSystemTime(1000);
  await runPeriodicUpdate();
  expect(listDrawnTexts()).toContain('Start');
});

test.each([
  [false, 'M✓T✓W✓TFSS'],
  [true, 'SSFTW✓T✓M✓'],
])('a wide widget with isRtl %s draws the week as %s', async (isRtl, expected) => {
  const content = { ...createSampleWidgetContent('ready'), isRtl };
  await androidWidgets.replaceTimeline([{ startsAt: 0, content }]);
  await runPeriodicUpdate(340);
  expect(listDrawnTexts().join('')).toContain(expected);
});

test('opens the start link even before the app has stored a timeline', async () => {
  await runPeriodicUpdate();
  expect(getDrawnTree().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'napewell://start' },
  });
});
