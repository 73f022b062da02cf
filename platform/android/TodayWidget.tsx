import { FlexWidget, TextWidget, type ColorProp } from 'react-native-android-widget';

import type { WidgetContent } from '@/services/widgets';
import { THEMES } from '@/theme';

import { START_LINK, WIDGET_COLORS as colors } from '../widgetConstants';

const { radii, sizes, spacing } = THEMES.light;

/** The font file's name in the widget plugin's entry in app.json. */
const FONT_FAMILY = 'Inter_600SemiBold';
const FONT_SIZES = { caption: 12, title: 20 };
/** In dp. A narrower widget omits the week strip. */
const MIN_WIDTH_FOR_WEEK_STRIP = 300;

interface ContentProps {
  content: WidgetContent;
}

/** `content` is undefined until the app has run once. The library allows no hooks or fragments. */
export function TodayWidget({ content, width }: Partial<ContentProps> & { width: number }) {
  const columns = content ? listColumns(content, width) : [];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: START_LINK }}
      accessibilityLabel={content && getAccessibilityLabel(content)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        flexGap: spacing.lg,
        padding: spacing.lg,
        borderRadius: radii.xl,
        backgroundColor: colors.hero,
      }}
    >
      {columns}
    </FlexWidget>
  );
}

/** The library draws the widget as one bitmap, so TalkBack needs all of its text in one label. */
function getAccessibilityLabel(content: WidgetContent): string {
  const { overline, title, statusText, weekText, streakText } = content;
  return [overline, title, statusText, weekText, streakText].join('. ');
}

/** The library has no layout direction. */
function orderForDirection<Item>(items: Item[], isRtl: boolean): Item[] {
  return isRtl ? [...items].reverse() : items;
}

function listColumns(content: WidgetContent, width: number) {
  const columns = [<Summary key="summary" content={content} />];
  if (width >= MIN_WIDTH_FOR_WEEK_STRIP) columns.push(<WeekStrip key="week" content={content} />);
  return orderForDirection(columns, content.isRtl);
}

function Summary({ content }: ContentProps) {
  return (
    <FlexWidget
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        alignItems: content.isRtl ? 'flex-end' : 'flex-start',
      }}
    >
      <Caption text={content.overline} color={colors.onHeroQuiet} />
      <TextWidget
        text={content.title}
        maxLines={2}
        truncate="END"
        style={{
          fontFamily: FONT_FAMILY,
          fontSize: FONT_SIZES.title,
          color: colors.accent,
          textAlign: content.isRtl ? 'right' : 'left',
        }}
      />
      <DayBar content={content} />
      <Caption text={content.statusText} color={colors.onHeroQuiet} />
      <FlexWidget style={{ flex: 1 }} />
      <Caption text={content.weekText} color={colors.onHero} />
      <Caption text={content.streakText} color={colors.onHero} />
    </FlexWidget>
  );
}

function DayBar({ content }: ContentProps) {
  const segments = Array.from({ length: content.dayCount }, (_, index) => (
    <FlexWidget
      key={index}
      style={{
        flex: 1,
        height: sizes.track,
        borderRadius: radii.xs,
        backgroundColor: index < content.doneDayCount ? colors.accent : colors.heroTrack,
      }}
    />
  ));
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        flexGap: spacing.xxs,
        marginVertical: spacing.xs,
      }}
    >
      {orderForDirection(segments, content.isRtl)}
    </FlexWidget>
  );
}

function WeekStrip({ content }: ContentProps) {
  const cells = content.weekDays.map(({ label, isDone }, index) => (
    <FlexWidget key={index} style={{ alignItems: 'center', flexGap: spacing.xs }}>
      <Caption text={label} color={colors.onHeroQuiet} />
      <FlexWidget
        style={{
          width: sizes.iconSmall,
          height: sizes.iconSmall,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radii.sm,
          backgroundColor: isDone ? colors.accent : colors.heroTrack,
        }}
      >
        {isDone && <Caption text="✓" color={colors.onAccent} />}
      </FlexWidget>
    </FlexWidget>
  ));
  return (
    <FlexWidget style={{ flexDirection: 'row', flexGap: spacing.xs }}>
      {orderForDirection(cells, content.isRtl)}
    </FlexWidget>
  );
}

function Caption({ text, color }: { text: string; color: ColorProp }) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{ fontFamily: FONT_FAMILY, fontSize: FONT_SIZES.caption, color }}
    />
  );
}
