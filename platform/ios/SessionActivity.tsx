import {
  Button,
  Capsule,
  Circle,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  buttonStyle,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { LockScreenButton, LockScreenContent } from '@/services/lockScreen';

import type { WIDGET_COLORS } from '../widgetConstants';

export interface SessionActivityProps {
  content?: LockScreenContent;
  colors?: typeof WIDGET_COLORS;
}

/** Babel turns this function into a string, so it can use nothing outside itself but @expo/ui. */
export function SessionActivity(
  props: SessionActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { content, colors } = props;
  if (!content || !colors) return { banner: <Image systemName="figure.cooldown" /> };

  // When iOS has dropped an update, only the session's title and total time are still true.
  const { isStale } = environment;
  const title = isStale ? content.sessionTitle : content.exerciseTitle;
  const caption = isStale ? content.sessionSummary : content.statusText || content.sessionTitle;
  const buttonSymbols = {
    pause: 'pause.fill',
    resume: 'play.fill',
    skip: 'forward.end.fill',
  } as const;
  const appSymbol = <Image systemName="figure.cooldown" size={16} color={colors.accent} />;

  const renderText = (text: string, size: number, color: string) => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  // A self-running timer takes all the width on offer, so it needs a fixed frame.
  const renderCountdown = (size: number) => {
    if (isStale) return appSymbol;
    const { timer } = content;
    return (
      <Text
        timerInterval={timer && { lower: new Date(timer.startsAt), upper: new Date(timer.endsAt) }}
        modifiers={[
          font({ size, weight: 'semibold' }),
          monospacedDigit(),
          foregroundStyle(colors.accent),
          multilineTextAlignment('trailing'),
          frame({ width: size * 2.5, alignment: 'trailing' }),
        ]}
      >
        {content.fixedTimeText}
      </Text>
    );
  };

  const renderButton = (button: LockScreenButton) => {
    const isPrimary = button.command !== 'skip';
    return (
      <Button
        key={button.command}
        target={button.command}
        modifiers={[buttonStyle('plain'), accessibilityLabel(button.label)]}
      >
        <ZStack modifiers={[frame({ width: 44, height: 44 })]}>
          <Circle modifiers={[foregroundStyle(isPrimary ? colors.accent : colors.heroTrack)]} />
          <Image
            systemName={buttonSymbols[button.command]}
            size={18}
            color={isPrimary ? colors.onAccent : colors.onHero}
          />
        </ZStack>
      </Button>
    );
  };

  const heading = (
    <VStack alignment="leading" spacing={2}>
      {renderText(caption, 13, colors.onHeroQuiet)}
      {renderText(title, 20, colors.onHero)}
    </VStack>
  );

  const stepLabel = renderText(isStale ? '' : content.stepText, 15, colors.onHero);

  const stepBar = (
    <HStack spacing={2}>
      {Array.from({ length: content.stepCount }, (_, index) => (
        <Capsule
          key={index}
          modifiers={[
            foregroundStyle(index < content.stepNumber ? colors.accent : colors.heroTrack),
            frame({ height: 6 }),
          ]}
        />
      ))}
    </HStack>
  );

  const controls = (
    <HStack spacing={12}>
      {isStale ? <Spacer /> : stepBar}
      {content.buttons.map(renderButton)}
    </HStack>
  );

  return {
    banner: (
      <VStack spacing={12} modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.hero)]}>
        <HStack spacing={8}>
          {heading}
          <Spacer minLength={0} />
          {renderCountdown(36)}
        </HStack>
        <HStack spacing={12}>
          {stepLabel}
          {controls}
        </HStack>
      </VStack>
    ),
    bannerSmall: (
      <HStack spacing={4} modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.hero)]}>
        {renderText(title, 15, colors.onHero)}
        <Spacer minLength={0} />
        {renderCountdown(20)}
      </HStack>
    ),
    compactLeading: (
      <HStack modifiers={[frame({ maxWidth: 64 })]}>{renderText(title, 13, colors.onHero)}</HStack>
    ),
    compactTrailing: renderCountdown(15),
    minimal: renderCountdown(11),
    expandedLeading: <HStack modifiers={[padding({ leading: 8, top: 4 })]}>{stepLabel}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{renderCountdown(24)}</HStack>,
    expandedCenter: heading,
    expandedBottom: <HStack modifiers={[padding({ horizontal: 8 })]}>{controls}</HStack>,
  };
}
