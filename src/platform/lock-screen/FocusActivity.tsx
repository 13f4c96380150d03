import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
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
import { createLiveActivity, type LiveActivityEnvironment, type LiveActivityLayout } from 'expo-widgets';
import type { FocusDisplay } from './types';

/** This function is turned into a string and run by the system, so it sees nothing but its arguments. */
function layout(focus: FocusDisplay, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const { paper, ink, quiet, accent } = focus.colors;
  const timed = focus.plannedMinutes !== null;
  const interval = { lower: new Date(focus.startedAt), upper: new Date(focus.endsAt) };
  const ended = environment.isStale === true;

  const symbol = (
    <Image systemName={ended ? 'checkmark.circle.fill' : 'book.fill'} color={accent} size={16} />
  );
  // A timer takes all the width that it is offered, so it gets a frame.
  const clock = (size: number) => (
    <Text
      timerInterval={interval}
      countsDown={timed}
      modifiers={[
        font({ size, weight: 'semibold', design: 'serif' }),
        monospacedDigit(),
        foregroundStyle(accent),
        multilineTextAlignment('trailing'),
        frame({ width: size * 4, alignment: 'trailing' }),
      ]}
    />
  );
  const heading = (
    <Text modifiers={[font({ size: 15, weight: 'semibold' }), foregroundStyle(quiet), lineLimit(1)]}>
      {ended ? focus.endedLabel : focus.title}
    </Text>
  );
  const lines = (
    <Text modifiers={[font({ size: 15, design: 'serif' }), foregroundStyle(ink), lineLimit(3)]}>
      {focus.lines}
    </Text>
  );

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={8}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(paper)]}
      >
        <HStack spacing={8}>
          {symbol}
          {heading}
          <Spacer />
          {ended ? null : clock(26)}
        </HStack>
        {lines}
        {timed && !ended ? (
          <ProgressView timerInterval={interval} modifiers={[tint(accent), labelsHidden()]} />
        ) : null}
      </VStack>
    ),
    compactLeading: symbol,
    compactTrailing: clock(14),
    minimal: symbol,
    expandedLeading: symbol,
    expandedCenter: heading,
    expandedTrailing: clock(18),
    expandedBottom: lines,
  };
}

export const focusActivity = createLiveActivity('FocusActivity', layout);
