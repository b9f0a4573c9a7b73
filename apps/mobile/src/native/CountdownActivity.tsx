import { HStack, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { CountdownContent } from '../services/tracking';

/** The function is serialized for the widget extension, so it can use no module-scope value. */
export function CountdownActivity(
  content: CountdownContent,
  { isStale }: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const timerInterval = {
    lower: new Date(Math.min(content.startAtMs, content.targetAtMs)),
    upper: new Date(content.targetAtMs),
  };
  const secondaryStyle = foregroundStyle({ type: 'hierarchical', style: 'secondary' });
  // Timer text takes all the width that it is offered, so each use states a maximum.
  const renderTime = (size: number, maxWidth: number): ReactElement => {
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      multilineTextAlignment('trailing'),
      frame({ maxWidth, alignment: 'trailing' }),
    ];
    return isStale ? (
      <Text modifiers={[...modifiers, secondaryStyle]}>{content.clockText}</Text>
    ) : (
      <Text timerInterval={timerInterval} countsDown modifiers={modifiers} />
    );
  };
  const badge = (
    <Text
      modifiers={[
        font({ size: 13, weight: 'bold' }),
        lineLimit(1),
        foregroundStyle(content.badgeTextColorHex),
        padding({ horizontal: 7, vertical: 2 }),
        background(content.badgeColorHex),
        cornerRadius(6),
      ]}
    >
      {content.badge}
    </Text>
  );
  const title = (
    <Text modifiers={[font({ size: 16, weight: 'bold' }), lineLimit(1)]}>{content.title}</Text>
  );
  const details = (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[font({ size: 13 }), lineLimit(1), secondaryStyle]}>{content.detail}</Text>
      <Text modifiers={[font({ size: 15, weight: 'semibold' })]}>{content.timeText}</Text>
    </VStack>
  );
  const footer = isStale ? (
    <Text modifiers={[font({ size: 13 }), secondaryStyle]}>{content.staleText}</Text>
  ) : (
    <ProgressView
      timerInterval={timerInterval}
      countsDown={false}
      modifiers={[labelsHidden(), tint(content.badgeColorHex)]}
    />
  );
  return {
    banner: (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ all: 14 })]}>
        <HStack spacing={8}>
          {badge}
          {title}
        </HStack>
        <HStack>
          {details}
          <Spacer />
          {renderTime(36, 150)}
        </HStack>
        {footer}
      </VStack>
    ),
    compactLeading: badge,
    compactTrailing: renderTime(14, 56),
    minimal: renderTime(11, 36),
    expandedLeading: badge,
    expandedTrailing: renderTime(24, 100),
    expandedBottom: (
      <VStack alignment="leading" spacing={4}>
        {title}
        {details}
        {footer}
      </VStack>
    ),
  };
}
