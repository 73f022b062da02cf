import {
  Capsule,
  Gauge,
  HStack,
  Image,
  Label,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetContent } from '@/services/widgets';

import type { WIDGET_COLORS } from '../widgetConstants';

/** WidgetKit renders its placeholder with empty props. */
export interface TodayWidgetProps {
  content?: WidgetContent;
  colors?: typeof WIDGET_COLORS;
  link?: string;
}

/** Babel turns this function into a string, so it can use nothing outside itself but @expo/ui. */
export function TodayWidget(props: TodayWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const { content, colors, link } = props;
  if (!content || !colors || !link) {
    return (
      <Image systemName="figure.cooldown" modifiers={[containerBackground('clear', 'widget')]} />
    );
  }

  const statusSymbols = {
    noProgram: 'play.fill',
    ready: 'play.fill',
    done: 'checkmark',
    locked: 'lock.fill',
    finished: 'trophy.fill',
  } as const;
  const statusSymbol = statusSymbols[content.status];

  const renderCaption = (text: string, color: string) => (
    <Text
      modifiers={[
        font({ size: 13, weight: 'medium' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );

  const renderTitle = (size: number, lineCount: number) => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        foregroundStyle(colors.accent),
        lineLimit(lineCount),
        minimumScaleFactor(0.6),
      ]}
    >
      {content.title}
    </Text>
  );

  const dayBar = (
    <HStack spacing={2}>
      {Array.from({ length: content.dayCount }, (_, index) => (
        <Capsule
          key={index}
          modifiers={[
            foregroundStyle(index < content.doneDayCount ? colors.accent : colors.heroTrack),
            frame({ height: 6 }),
          ]}
        />
      ))}
    </HStack>
  );

  const statusRow = (
    <HStack spacing={4}>
      <Image systemName={statusSymbol} size={12} color={colors.accent} />
      {renderCaption(content.statusText, colors.onHero)}
      <Spacer minLength={0} />
    </HStack>
  );

  const streakRow = (
    <HStack spacing={4}>
      <Image systemName="flame.fill" size={12} color={colors.accent} />
      {renderCaption(content.streakText, colors.onHero)}
      <Spacer minLength={0} />
    </HStack>
  );

  const weekStrip = (
    <HStack spacing={2} modifiers={[accessibilityHidden(true)]}>
      {content.weekDays.map((day, index) => (
        <VStack key={index} spacing={4}>
          {renderCaption(day.label, colors.onHeroQuiet)}
          <Image
            systemName={day.isDone ? 'checkmark.circle.fill' : 'circle.fill'}
            size={15}
            color={day.isDone ? colors.accent : colors.heroTrack}
          />
        </VStack>
      ))}
    </HStack>
  );

  const homeModifiers = [containerBackground(colors.hero, 'widget'), widgetURL(link)];
  const accessoryModifiers = [containerBackground('clear', 'widget'), widgetURL(link)];

  switch (environment.widgetFamily) {
    case 'accessoryInline':
      return (
        <Label title={content.title} systemImage={statusSymbol} modifiers={accessoryModifiers} />
      );
    case 'accessoryCircular':
      // The widget runtime cannot draw a gauge's own labels, so the streak is stacked on top.
      return (
        <ZStack modifiers={accessoryModifiers}>
          <Gauge
            value={content.doneDayCount / Math.max(1, content.dayCount)}
            modifiers={[gaugeStyle('circularCapacity'), accessibilityLabel(content.title)]}
          />
          <VStack spacing={0}>
            <Image systemName="flame.fill" size={12} />
            <Text
              modifiers={[
                font({ size: 16, weight: 'semibold' }),
                accessibilityLabel(content.streakText),
              ]}
            >
              {content.streakNumberText}
            </Text>
          </VStack>
        </ZStack>
      );
    case 'accessoryRectangular':
      return (
        <VStack alignment="leading" spacing={1} modifiers={accessoryModifiers}>
          {renderTitle(16, 1)}
          {renderCaption(content.weekText, colors.onHero)}
          {streakRow}
        </VStack>
      );
    case 'systemSmall':
      return (
        <VStack alignment="leading" spacing={4} modifiers={homeModifiers}>
          <HStack spacing={4}>
            {renderCaption(content.overline, colors.onHeroQuiet)}
            <Spacer minLength={0} />
            <Image
              systemName={statusSymbol}
              size={13}
              color={colors.accent}
              modifiers={[accessibilityLabel(content.statusText)]}
            />
          </HStack>
          {renderTitle(21, 2)}
          {dayBar}
          <Spacer minLength={0} />
          {renderCaption(content.weekText, colors.onHero)}
          {streakRow}
        </VStack>
      );
    default:
      return (
        <HStack spacing={16} modifiers={homeModifiers}>
          <VStack alignment="leading" spacing={4}>
            {renderCaption(content.overline, colors.onHeroQuiet)}
            {renderTitle(24, 2)}
            {dayBar}
            <Spacer minLength={0} />
            {statusRow}
          </VStack>
          <VStack alignment="leading" spacing={4}>
            {weekStrip}
            <Spacer minLength={0} />
            {renderCaption(content.weekText, colors.onHero)}
            {streakRow}
          </VStack>
        </HStack>
      );
  }
}
