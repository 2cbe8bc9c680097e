import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  type ModifierConfig,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { ActivityProps } from './layoutProps';

/**
 * The Live Activity, under the same constraints as `SunWidgetLayout`. While the app is closed, iOS evaluates it
 * again only at the stale date, so the timer runs to the end of golden hour and the start is a clock time.
 */
export function GoldenHourActivityLayout(
  props: Partial<ActivityProps>,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  if (!props.content || !props.colors) return { banner: <Text>Golden hour</Text> };
  const content = props.content;
  const colors = props.colors;
  const isFinished = environment.isStale === true;
  const isUpcoming = !isFinished && !content.hasGoldenHourStarted;

  function styleText(size: number, weight: 'medium' | 'bold', color: string): ModifierConfig[] {
    return [font({ size, weight }), monospacedDigit(), foregroundStyle(color), lineLimit(1)];
  }

  function renderTitle(text: string): ReactElement {
    return (
      <Text modifiers={styleText(15, 'bold', colors.accent).concat(minimumScaleFactor(0.8))}>{text}</Text>
    );
  }

  function renderCaption(text: string): ReactElement {
    return <Text modifiers={styleText(13, 'medium', colors.secondaryText)}>{text}</Text>;
  }

  // A timer takes all the width that it is offered, so each has a fixed frame.
  function renderTimer(size: number, width: number, color: string): ReactElement {
    return (
      <Text
        timerInterval={{ lower: new Date(content.startedAtMs), upper: new Date(content.endsAtMs) }}
        modifiers={styleText(size, 'bold', color).concat([
          minimumScaleFactor(0.7),
          multilineTextAlignment('trailing'),
          frame({ width, alignment: 'trailing' }),
        ])}
      />
    );
  }

  const icon = (
    <Image
      systemName={isFinished ? 'checkmark.circle.fill' : 'sun.max.fill'}
      size={16}
      color={colors.accent}
    />
  );
  const remainingTime = isFinished ? (
    <Text modifiers={styleText(22, 'bold', colors.text)}>Finished</Text>
  ) : (
    <VStack alignment="trailing" spacing={0}>
      {renderCaption('Ends in')}
      {renderTimer(28, 112, colors.text)}
    </VStack>
  );
  const progress = (
    <VStack spacing={6}>
      <ProgressView
        timerInterval={{ lower: new Date(content.goldenStartMs), upper: new Date(content.endsAtMs) }}
        countsDown={false}
        modifiers={[progressViewStyle('linear'), labelsHidden(), tint(colors.accent)]}
      />
      <HStack>
        {renderCaption(content.startText)}
        <Spacer />
        {content.sunEventText && renderCaption(content.sunEventText)}
        <Spacer />
        {renderCaption(content.endText)}
      </HStack>
    </VStack>
  );

  return {
    banner: (
      <VStack spacing={8} modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}>
        <HStack>
          <VStack alignment="leading" spacing={2}>
            {renderTitle(isUpcoming ? `Golden hour at ${content.startText}` : 'Golden hour')}
            {renderCaption(content.locationName)}
          </VStack>
          <Spacer />
          {remainingTime}
        </HStack>
        {progress}
      </VStack>
    ),
    bannerSmall: (
      <HStack modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.background)]}>
        {icon}
        <Spacer minLength={0} />
        {remainingTime}
      </HStack>
    ),
    compactLeading: icon,
    compactTrailing: isFinished ? renderCaption('Ended') : renderTimer(14, 52, colors.accent),
    minimal: icon,
    expandedLeading: (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ leading: 8, top: 8 })]}>
        {renderTitle('Golden hour')}
        {renderCaption(content.locationName)}
      </VStack>
    ),
    expandedTrailing: remainingTime,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{progress}</VStack>,
  };
}
