import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { WidgetContent } from './types';

/** Turned into a string, so it sees nothing but its arguments. The system's placeholder has no content at all. */
function layout(content: WidgetContent | undefined, environment: WidgetEnvironment): JSX.Element {
  'widget';
  // From iOS 17, a widget without a container background shows a complaint in its place.
  if (!content)
    return (
      <Image systemName="book.fill" size={32} modifiers={[containerBackground('#00000000', 'widget')]} />
    );
  const colors = environment.colorScheme === 'dark' ? content.dark : content.light;
  // iOS 16 has neither that background nor margins.
  const ground = environment.widgetContentMargins
    ? [containerBackground(colors.paper, 'widget')]
    : [padding({ all: 16 }), frame({ maxWidth: Infinity, maxHeight: Infinity }), background(colors.paper)];
  return (
    <VStack alignment="leading" spacing={4} modifiers={[...ground, widgetURL(content.url)]}>
      <Text
        modifiers={[
          font({ size: 15, weight: 'bold', design: 'serif' }),
          foregroundStyle(colors.ink),
          lineLimit(2),
        ]}
      >
        {content.title}
      </Text>
      <Text modifiers={[font({ size: 13, design: 'serif' }), foregroundStyle(colors.quiet), lineLimit(3)]}>
        {content.lines}
      </Text>
      <Spacer />
      <Text modifiers={[font({ size: 13, weight: 'semibold' }), foregroundStyle(colors.ink), lineLimit(1)]}>
        {content.action}
      </Text>
      <HStack spacing={4}>
        <Image systemName={content.streak ? 'flame.fill' : 'book.fill'} color={colors.accent} size={13} />
        <Text
          modifiers={[font({ size: 13, weight: 'semibold' }), foregroundStyle(colors.accent), lineLimit(1)]}
        >
          {content.streak}
        </Text>
        <Spacer />
      </HStack>
    </VStack>
  );
}

/** app.config.ts declares a widget of this name. */
export const bookWidget = createWidget<WidgetContent>('CurrentBook', layout);
