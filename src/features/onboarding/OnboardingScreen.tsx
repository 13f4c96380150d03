import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { blocking } from '@/platform/blocking';
import { Button, Card, makeStyles, radius, space, Text } from '@/ui';
import { AnalyticsSwitch } from '../analytics';
import { askForNotices, DeepFocusRows } from '../focus';
import { reportFailedSave, useStore } from '../live';
import { ReminderRows } from '../reminders';
import { openTab } from '../routes';
import { Picture, type Scene } from './Picture';
import { markOnboarded } from './progress';

const MAX_PICTURE_HEIGHT = 250;
/** A lower window has no room for the picture above the words and the switch. */
const MIN_PICTURED_WINDOW = 520;

export function OnboardingScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const store = useStore();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const scenes: Scene[] =
    blocking.access() === 'unsupported' ? ['welcome', 'reminder'] : ['welcome', 'reminder', 'deep'];
  const scene = scenes[index] ?? 'welcome';
  const last = index === scenes.length - 1;

  function finish(): void {
    markOnboarded(store).catch(reportFailedSave);
    openTab('Library');
  }

  function next(): void {
    // A browser's question can stay open for good, so nothing waits for the answer.
    if (scene === 'reminder') void askForNotices();
    if (last) finish();
    else setIndex(index + 1);
  }

  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top + space.s, paddingBottom: insets.bottom + space.xl }]}
    >
      <View style={styles.column}>
        <Button
          kind="plain"
          label={t('onboarding.skip')}
          testID="onboarding-skip"
          onPress={finish}
          style={styles.skip}
        />
        <ScrollView contentContainerStyle={styles.page}>
          {window.height >= MIN_PICTURED_WINDOW && (
            <Picture scene={scene} height={Math.min(MAX_PICTURE_HEIGHT, window.height / 4)} />
          )}
          <View style={styles.words}>
            <Text variant="display" level={1} centred aria-live="polite">
              {t(`onboarding.${scene}.title`)}
            </Text>
            <Text tone="quiet" centred aria-live="polite">
              {t(`onboarding.${scene}.text`)}
            </Text>
          </View>
          <Card>
            {scene === 'welcome' && <AnalyticsSwitch />}
            {scene === 'reminder' && <ReminderRows />}
            {scene === 'deep' && <DeepFocusRows />}
          </Card>
        </ScrollView>
        <View
          accessible
          role="img"
          aria-label={t('onboarding.step', { step: index + 1, total: scenes.length })}
          style={styles.dots}
        >
          {scenes.map((other) => (
            <View key={other} style={[styles.dot, other === scene && styles.here]} />
          ))}
        </View>
        <Button kind="primary" label={t(last ? 'onboarding.finish' : 'onboarding.next')} onPress={next} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: palette.paper,
  },
  column: { flex: 1, width: '100%', maxWidth: 440, maxHeight: 860 },
  skip: { alignSelf: 'flex-end', marginRight: -space.m },
  page: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
  words: { gap: space.s },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.s, padding: space.l },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: palette.line },
  here: { width: 20, backgroundColor: palette.accent },
}));
