import { SessionActivity } from './SessionActivity';
import { TodayWidget } from './TodayWidget';
import appConfig from '../../app.json';
import { createSampleWidgetContent, WIDGET_STATUSES } from '../../test/widgetFixtures';
import {
  buildWidgetRuntime,
  listNodes,
  SUPPORTED_MODIFIERS,
  SUPPORTED_NODE_TYPES,
} from '../../test/widgetRuntime';
import { START_LINK, WIDGET_COLORS } from '../widgetConstants';

const [, widgetOptions] = appConfig.expo.plugins.find(([name]) => name === 'expo-widgets');
const FAMILIES = widgetOptions.widgets[0].ios.supportedFamilies;

const REGIONS = [
  'banner',
  'bannerSmall',
  'compactLeading',
  'compactTrailing',
  'minimal',
  'expandedLeading',
  'expandedTrailing',
  'expandedCenter',
  'expandedBottom',
];

const SKIP_BUTTON = { command: 'skip', label: 'Skip' };
const ANNOUNCING = {
  sessionTitle: 'Gentle Start · Day 5',
  sessionSummary: '5 min · 6 exercises',
  exerciseTitle: 'Chin tuck',
  statusText: 'Get ready',
  stepText: '2/6',
  stepNumber: 2,
  stepCount: 6,
  fixedTimeText: '0:30',
  buttons: [{ command: 'pause', label: 'Pause' }, SKIP_BUTTON],
};
const WORKING = { ...ANNOUNCING, statusText: '', timer: { startsAt: 1000, endsAt: 31_000 } };
const PAUSED = {
  ...ANNOUNCING,
  statusText: 'Paused',
  buttons: [{ command: 'resume', label: 'Resume' }, SKIP_BUTTON],
};

let renderLayout;

beforeAll(() => {
  renderLayout = buildWidgetRuntime();
}, 300_000);

const listPropValues = (tree, name) => listNodes(tree).flatMap(({ props }) => props[name] ?? []);
const listModifierTypes = (tree) => listPropValues(tree, 'modifiers').map(({ $type }) => $type);

function expectDrawable(tree) {
  expect(tree.type).toBeDefined();
  expect(SUPPORTED_NODE_TYPES).toEqual(
    expect.arrayContaining(listNodes(tree).map(({ type }) => type)),
  );
  expect(SUPPORTED_MODIFIERS).toEqual(expect.arrayContaining(listModifierTypes(tree)));
}

function renderWidget(widgetFamily, status) {
  const props = {
    content: createSampleWidgetContent(status),
    colors: WIDGET_COLORS,
    link: START_LINK,
  };
  return renderLayout(TodayWidget, props, { widgetFamily });
}

function renderActivity(content, isStale = false) {
  return renderLayout(SessionActivity, { content, colors: WIDGET_COLORS }, { isStale });
}

describe.each(FAMILIES)('the %s widget', (widgetFamily) => {
  test.each(WIDGET_STATUSES)(
    'draws the %s state with a background and the start link',
    (status) => {
      const tree = renderWidget(widgetFamily, status);
      expectDrawable(tree);
      expect(tree.props.modifiers).toMatchObject([
        { $type: 'containerBackground' },
        { $type: 'widgetURL', url: 'napewell://start' },
      ]);
    },
  );

  test('draws a background with empty props', () => {
    const tree = renderLayout(TodayWidget, {}, { widgetFamily });
    expectDrawable(tree);
    expect(listModifierTypes(tree)).toContain('containerBackground');
  });
});

test.each(['systemSmall', 'systemMedium', 'accessoryRectangular'])(
  'the %s widget shows the day, the week and the streak',
  (widgetFamily) => {
    expect(listPropValues(renderWidget(widgetFamily, 'ready'), 'text')).toEqual(
      expect.arrayContaining(['Day 5 of 14', '3 sessions this week', '4-day streak']),
    );
  },
);

describe('the Live Activity', () => {
  test.each([
    ['announcing', ANNOUNCING, false],
    ['working', WORKING, false],
    ['paused', PAUSED, false],
    ['stale', WORKING, true],
  ])('draws every region while %s', (_, content, isStale) => {
    const regions = renderActivity(content, isStale);
    for (const region of REGIONS) expectDrawable(regions[region]);
  });

  test('draws a banner with empty props', () => {
    expectDrawable(renderLayout(SessionActivity, {}, {}).banner);
  });

  test.each(['banner', 'bannerSmall', 'compactTrailing', 'minimal', 'expandedTrailing'])(
    'counts down by itself in the %s region',
    (region) => {
      expect(listPropValues(renderActivity(WORKING)[region], 'timerInterval')).toEqual([
        { lower: 1000, upper: 31_000 },
      ]);
    },
  );

  test('shows fixed seconds while paused', () => {
    expect(listPropValues(renderActivity(PAUSED).banner, 'text')).toEqual([
      'Paused',
      'Chin tuck',
      '0:30',
      '2/6',
    ]);
  });

  test.each(['banner', 'expandedBottom'])(
    'has separate pause and resume targets in the %s region',
    (region) => {
      expect(listPropValues(renderActivity(WORKING)[region], 'target')).toEqual(['pause', 'skip']);
      expect(listPropValues(renderActivity(PAUSED)[region], 'target')).toEqual(['resume', 'skip']);
    },
  );

  test('shows only the session title and total time once stale', () => {
    const regions = Object.values(renderActivity(WORKING, true));
    const texts = regions.flatMap((tree) => listPropValues(tree, 'text')).filter(Boolean);
    expect(new Set(texts)).toEqual(new Set([WORKING.sessionTitle, WORKING.sessionSummary]));
    expect(regions.flatMap((tree) => listPropValues(tree, 'timerInterval'))).toEqual([]);
  });
});
