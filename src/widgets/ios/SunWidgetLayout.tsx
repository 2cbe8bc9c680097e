import {
  AccessoryWidgetBackground,
  Circle,
  Ellipse,
  HStack,
  Image,
  Label,
  ProgressView,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  type ModifierConfig,
  monospacedDigit,
  offset,
  padding,
  progressViewStyle,
  scaleEffect,
  shadow,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetColumn, WidgetHeadline, WidgetSunContent } from '@/domain/widgets/widgetTimeline';

import type { WidgetScene } from '../widgetScene';
import type { WidgetProps } from './layoutProps';

/**
 * The Home Screen and Lock Screen widgets. Babel turns this function into a string that the widget extension
 * evaluates, so it can use only its arguments and the exports of @expo/ui. `props` is empty for a placeholder.
 * @expo/ui applies the modifiers of a `Text` twice, so padding and offsets go on stacks and shapes.
 */
export function SunWidgetLayout(props: Partial<WidgetProps>, environment: WidgetEnvironment): ReactElement {
  'widget';
  const family = environment.widgetFamily;
  const isSmall = family === 'systemSmall';
  const isHomeScreen = isSmall || family === 'systemMedium';
  const textColor = props.colors?.text ?? 'white';
  const secondaryTextColor = props.colors?.secondaryText ?? 'white';

  function styleText(size: number, weight: 'medium' | 'bold' | 'heavy', lineCount: number): ModifierConfig[] {
    return [
      font({ size, weight }),
      monospacedDigit(),
      lineLimit(lineCount),
      minimumScaleFactor(size > 12 ? 0.8 : 1),
    ];
  }

  function renderScene(scene: WidgetScene): ReactElement {
    // A layout cannot measure its width. These are the widths on a 390 pt screen.
    const width = isSmall ? 158 : 338;
    const moveCenter = (x: number, y: number, height: number): ModifierConfig =>
      offset({ x: (x - 0.5) * width, y: height / 2 - y });
    const sun = scene.sun;
    return (
      <ZStack alignment="bottom">
        <Rectangle modifiers={[foregroundStyle(scene.groundColor)]} />
        <Rectangle
          modifiers={[
            foregroundStyle({
              type: 'linearGradient',
              colors: scene.skyColors,
              startPoint: { x: 0, y: 0 },
              endPoint: { x: 0, y: 1 },
            }),
            padding({ bottom: scene.horizonY }),
          ]}
        />
        {sun && (
          <Circle
            modifiers={[
              foregroundStyle(sun.color),
              frame({ width: 2 * sun.radius, height: 2 * sun.radius }),
              shadow({ radius: sun.radius, color: sun.glowColor }),
              moveCenter(sun.x, sun.yBySize[isSmall ? 'small' : 'medium'], 2 * sun.radius),
            ]}
          />
        )}
        {scene.ridges.map((ridge) => (
          <Ellipse
            key={ridge.x}
            modifiers={[
              foregroundStyle(ridge.color),
              frame({ height: ridge.height }),
              scaleEffect({ x: ridge.width, y: 1 }),
              moveCenter(ridge.x, ridge.y, ridge.height),
            ]}
          />
        ))}
        <Rectangle modifiers={[foregroundStyle(scene.groundColor), frame({ height: scene.groundY })]} />
      </ZStack>
    );
  }

  function renderTitle(headline: WidgetHeadline): ReactElement {
    return <Text modifiers={styleText(14, 'bold', 1)}>{headline.countdown?.label ?? headline.title}</Text>;
  }

  function renderValue(headline: WidgetHeadline, timerSize: number): ReactElement {
    const countdown = headline.countdown;
    if (!countdown)
      return <Text modifiers={styleText(Math.min(timerSize, 24), 'heavy', 1)}>{headline.clockText}</Text>;
    const timerInterval = { lower: new Date(countdown.startMs), upper: new Date(countdown.endMs) };
    return <Text timerInterval={timerInterval} modifiers={styleText(timerSize, 'heavy', 1)} />;
  }

  function renderColumn(column: WidgetColumn, index: number): ReactElement[] {
    const texts = (
      <VStack key={index} alignment="leading" spacing={1}>
        <Text modifiers={styleText(11, 'medium', 1).concat(foregroundStyle(secondaryTextColor))}>
          {column.label}
        </Text>
        <Text modifiers={styleText(13, 'bold', 1)}>{column.value}</Text>
      </VStack>
    );
    return index === 0 ? [texts] : [<Spacer key={-index} />, texts];
  }

  function renderHomeScreen(content: WidgetSunContent): ReactElement {
    const headline = isSmall ? content.sunHeadline : content.lightHeadline;
    const columns = isSmall
      ? [{ label: content.locationName, value: content.sunSummary }]
      : content.upcomingColumns;
    return (
      <VStack alignment="leading" spacing={0}>
        <HStack spacing={0}>
          <HStack modifiers={[layoutPriority(1)]}>{renderTitle(headline)}</HStack>
          <Spacer />
          {!isSmall && <Text modifiers={styleText(12, 'medium', 1)}>{content.locationName}</Text>}
        </HStack>
        {renderValue(headline, isSmall ? 28 : 32)}
        <Spacer minLength={0} />
        <HStack spacing={0}>{columns.flatMap(renderColumn)}</HStack>
      </VStack>
    );
  }

  function renderRectangular(content: WidgetSunContent): ReactElement {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderTitle(content.lightHeadline)}
        {renderValue(content.lightHeadline, 20)}
        <Text modifiers={styleText(12, 'medium', 1)}>{content.sunSummary}</Text>
      </VStack>
    );
  }

  function renderCircular(countdown: WidgetHeadline['countdown']): ReactElement {
    if (!countdown) {
      return (
        <ZStack>
          <AccessoryWidgetBackground />
          <Image systemName="sun.max.fill" />
        </ZStack>
      );
    }
    // The system draws the remaining time inside the ring.
    const timerInterval = { lower: new Date(countdown.startMs), upper: new Date(countdown.endMs) };
    return <ProgressView timerInterval={timerInterval} modifiers={[progressViewStyle('circular')]} />;
  }

  function renderMessage(title: string, message: string): ReactElement {
    if (family === 'accessoryCircular') return renderCircular(undefined);
    if (family === 'accessoryInline') return <Label systemImage="sun.max.fill" title={title} />;
    return (
      <VStack alignment="leading" spacing={0}>
        <Text modifiers={isHomeScreen ? styleText(20, 'heavy', 2) : styleText(14, 'bold', 1)}>{title}</Text>
        {isHomeScreen && <Spacer minLength={0} />}
        <Text modifiers={styleText(12, 'medium', 2)}>{message}</Text>
      </VStack>
    );
  }

  function renderContent(): ReactElement {
    const content = props.content;
    if (!content) return renderMessage('Longlight', 'Open the app to see your sun times.');
    if (content.status !== 'ready') return renderMessage(content.title, content.message);
    if (family === 'accessoryCircular') return renderCircular(content.lightHeadline.countdown);
    if (family === 'accessoryInline') return <Label systemImage="sun.max.fill" title={content.sunSummary} />;
    return isHomeScreen ? renderHomeScreen(content) : renderRectangular(content);
  }

  // A tinted Home Screen paints every shape in one colour, which would hide the text.
  const hasScene = isHomeScreen && environment.widgetRenderingMode === 'fullColor';
  const backgroundColor = isHomeScreen ? (props.colors?.background ?? 'indigo') : 'clear';
  const contentFrame = frame({ maxWidth: Infinity, alignment: 'leading' });
  const contentModifiers = isHomeScreen
    ? [contentFrame, foregroundStyle(textColor), padding({ horizontal: 14, top: 14, bottom: 11 })]
    : [contentFrame];
  return (
    <ZStack
      modifiers={[containerBackground(backgroundColor, 'widget')].concat(
        props.url ? [widgetURL(props.url)] : [],
      )}
    >
      {hasScene && props.scene && renderScene(props.scene)}
      <ZStack modifiers={contentModifiers}>{renderContent()}</ZStack>
    </ZStack>
  );
}
