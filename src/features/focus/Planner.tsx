/** The choice of a Focus's length, for the sheet and for the timer of a paper book. */
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContentsEntry } from '@protocol';
import { getLastFewFocuses } from '@/data/focus/attention';
import type { Book } from '@/data/library/books';
import { suggestedMinutes } from '@/domain/attention-growth';
import { FOCUS_MINUTES, type Focus } from '@/domain/focus';
import { forecast, minutesToChapterEnd, type Outlook } from '@/domain/focus-forecast';
import { pagesLeft } from '@/domain/pace';
import { useFormat, useTranslation } from '@/i18n';
import { Card, Chip, Segmented, Slider, space, Text } from '@/ui';
import { useLive, useStore } from '../live';
import { DeepFocusRows } from './DeepFocusRows';
import { Dial } from './Dial';
import { useNoticeAccess } from './notice-access';
import { NoticeAccessRow } from './NoticeAccessRow';
import { minutesSetting, MODES, modeSetting, type Mode } from './preferences';
import { isPaper } from './return-to-book';
import { start } from './start';

interface Choice {
  mode: Mode;
  minutes: number;
  toChapterEnd: boolean;
}

interface Plan extends Choice {
  modes: readonly Mode[];
  chapter: Focus['chapter'];
  change(changes: Partial<Choice>): void;
  /** Resolves to whether the choice took effect. */
  start(): Promise<boolean>;
}

/** A choice becomes the usual one only when it is started. */
export function usePlan(book: Book, chapter: Focus['chapter']): Plan {
  const store = useStore();
  // A paper book's screen is nothing but its timer.
  const modes = MODES.filter((mode) => mode !== 'off' || !isPaper(book));
  const [choice, setChoice] = useState<Choice>(() => ({
    mode: modes.find((mode) => mode === modeSetting.get()) ?? 'timed',
    minutes: minutesSetting.get(),
    toChapterEnd: false,
  }));
  const { mode, minutes } = choice;
  const toChapterEnd = choice.toChapterEnd && mode === 'timed' && chapter !== null;
  return {
    ...choice,
    toChapterEnd,
    modes,
    chapter,
    change: (changes) => setChoice({ ...choice, ...changes }),
    async start() {
      modeSetting.set(mode);
      if (mode === 'off') return true;
      if (toChapterEnd) return start(store, book, { plannedMinutes: null, chapter });
      if (mode === 'timed') minutesSetting.set(minutes);
      return start(store, book, { plannedMinutes: mode === 'open' ? null : minutes });
    },
  };
}

function Suggestion({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [usual] = useState(minutesSetting.get);
  const minutes = suggestedMinutes(useLive(getLastFewFocuses) ?? [], usual);
  if (minutes === null) return null;
  const taken = plan.minutes === minutes && !plan.toChapterEnd;
  return (
    <View testID="focus-suggestion" style={styles.suggestion}>
      <Text variant="small" tone="quiet" style={styles.reason}>
        {t(minutes > usual ? 'focus.suggestion.more' : 'focus.suggestion.less')}
      </Text>
      <Chip
        label={t('focus.suggestion.take', { time: format.duration(minutes) })}
        on={taken}
        onPress={() => plan.change({ minutes: taken ? usual : minutes, toChapterEnd: false })}
      />
    </View>
  );
}

interface PlannerProps {
  plan: Plan;
  outlook: Outlook | undefined;
  contents?: ContentsEntry[];
  /** Stands under the length, above Deep Focus. */
  children?: ReactNode;
}

export function Planner({ plan, outlook, contents = [], children }: PlannerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const notices = useNoticeAccess();
  const { mode, chapter, toChapterEnd } = plan;
  const chapterMinutes = outlook ? minutesToChapterEnd(outlook) : null;
  const minutes = (toChapterEnd ? chapterMinutes : null) ?? plan.minutes;

  function explain(): string {
    if (mode !== 'timed') return t(mode === 'open' ? 'focus.openHelp' : 'focus.offHelp');
    if (!outlook) return '';
    const lastPage = outlook.chapterEndPage ?? outlook.page;
    const { reach, pages, toPage, ...reached } = toChapterEnd
      ? {
          reach: 'chapterEnd' as const,
          pages: pagesLeft(outlook.page, lastPage),
          toPage: lastPage,
          chapter: chapter?.title,
        }
      : forecast(minutes, outlook, contents);
    return t(`focus.forecast.${reach}`, {
      pages: t('common.pages', { count: pages }),
      page: toPage,
      chapter: reached.chapter,
    });
  }

  return (
    <>
      <Segmented
        label={t('focus.length')}
        value={mode}
        onChange={(next) => plan.change({ mode: next })}
        options={plan.modes.map((value) => ({ value, label: t(`focus.modes.${value}`) }))}
      />
      {mode === 'timed' && (
        <Dial
          minutes={minutes}
          figure={String(minutes)}
          caption={t(toChapterEnd ? 'focus.aboutMinutes' : 'focus.unit', { count: minutes })}
        />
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
        {explain()}
      </Text>
      {mode === 'timed' && (
        <View style={styles.length}>
          <Slider
            {...FOCUS_MINUTES}
            label={t('focus.minutes')}
            value={plan.minutes}
            valueText={format.duration(plan.minutes)}
            onChange={(value) => plan.change({ minutes: value, toChapterEnd: false })}
          />
          <Suggestion plan={plan} />
          {chapterMinutes !== null && (
            <View style={styles.chip}>
              <Chip
                label={t('focus.toChapterEnd')}
                on={toChapterEnd}
                onPress={() => plan.change({ toChapterEnd: !toChapterEnd })}
              />
            </View>
          )}
        </View>
      )}
      {children}
      {mode !== 'off' && (
        <Card>
          <DeepFocusRows />
          {notices === 'late' && <NoticeAccessRow />}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the slider stays under the finger as the words change.
  forecast: { minHeight: 48 },
  length: { marginTop: -space.l },
  chip: { alignItems: 'center' },
  suggestion: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.m },
  reason: { flexShrink: 1 },
});
