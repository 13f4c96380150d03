import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContentsEntry } from '@protocol';
import { FOCUS_MINUTES, forecast, minutesToChapterEnd } from '@/domain/focus';
import { useFormat, useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { bookSurface } from '@/platform/surface';
import { Button, Card, Chip, Segmented, Sheet, Slider, space, Text } from '@/ui';
import { DeepFocusRows } from './DeepFocusRows';
import { Dial } from './Dial';
import { useNoticeAccess } from './notice-access';
import { NoticeAccessRow } from './NoticeAccessRow';
import { minutesSetting, MODES, modeSetting } from './preferences';
import { useOutlook, useStartFocus, type InBook } from './use-focus';

export function PlanSheet({ book, place, onClose }: InBook & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const mode = useDeviceSetting(modeSetting);
  const sliderMinutes = useDeviceSetting(minutesSetting);
  const [toChapterEnd, setToChapterEnd] = useState(false);
  const outlook = useOutlook({ book, place });
  const [contents, setContents] = useState<ContentsEntry[]>([]);
  useEffect(() => void bookSurface.call('contents', null).then(setContents, console.error), []);
  const startFocus = useStartFocus(book.id);
  const notices = useNoticeAccess();

  const chapterMinutes = outlook ? minutesToChapterEnd(outlook) : null;
  const minutes = (toChapterEnd ? chapterMinutes : null) ?? sliderMinutes;
  const ahead = outlook && forecast(minutes, outlook, contents);

  async function start(): Promise<void> {
    if (await startFocus(mode === 'open' ? null : minutes)) onClose();
  }

  return (
    <Sheet
      title={t('focus.title')}
      onClose={onClose}
      testID="focus-sheet"
      footer={
        <Button
          kind="primary"
          label={t(mode === 'off' ? 'focus.withoutTimer' : 'focus.start')}
          onPress={mode === 'off' ? onClose : start}
        />
      }
    >
      <Segmented
        label={t('focus.length')}
        value={mode}
        onChange={modeSetting.set}
        options={MODES.map((value) => ({ value, label: t(`focus.modes.${value}`) }))}
      />
      {mode === 'timed' && (
        <Dial minutes={minutes} figure={String(minutes)} caption={t('focus.unit', { count: minutes })} />
      )}
      {mode === 'open' && <Dial minutes={0} figure="0:00" caption={t('focus.countsUp')} />}
      <Text
        variant="aside"
        centred
        aria-live="polite"
        numberOfLines={3}
        style={styles.forecast}
        testID="focus-forecast"
      >
        {mode !== 'timed' && t(mode === 'open' ? 'focus.openHelp' : 'focus.offHelp')}
        {mode === 'timed' &&
          ahead &&
          t(`focus.forecast.${ahead.reach}`, {
            pages: t('common.pages', { count: ahead.pages }),
            page: ahead.toPage,
            chapter: ahead.chapter,
          })}
      </Text>
      {mode === 'timed' && (
        <View style={styles.length}>
          <Slider
            {...FOCUS_MINUTES}
            label={t('focus.minutes')}
            value={sliderMinutes}
            valueText={format.duration(sliderMinutes)}
            onChange={(value) => {
              setToChapterEnd(false);
              minutesSetting.set(value);
            }}
          />
          {chapterMinutes !== null && (
            <View style={styles.chip}>
              <Chip
                label={t('focus.toChapterEnd')}
                on={toChapterEnd}
                onPress={() => setToChapterEnd(!toChapterEnd)}
              />
            </View>
          )}
        </View>
      )}
      {mode !== 'off' && (
        <Card>
          <DeepFocusRows />
          {notices === 'late' && <NoticeAccessRow />}
        </Card>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the slider stays under the finger as the words change.
  forecast: { minHeight: 48 },
  length: { marginTop: -space.l },
  chip: { alignItems: 'center' },
});
