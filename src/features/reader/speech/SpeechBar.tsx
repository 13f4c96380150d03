import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import Speech from 'lucide-react-native/icons/speech';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore as useStateOf } from 'zustand';
import { useFormat, useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { voicesFor, type Voice } from '@/platform/speech';
import { bookSurface } from '@/platform/surface';
import { ChoiceSheet, IconButton, makeStyles, radius, space, TARGET, Text, toast, Touchable } from '@/ui';
import type { Reading } from '../reading';
import { isPlaying, type Narrator } from './narrator';
import { rateSetting, spokenLanguageOf, voiceSetting } from './preferences';
import { SleepSheet } from './SleepSheet';

const RATES = [1, 1.2, 1.5, 2, 0.8];

/** The controls of reading aloud. */
export function SpeechBar({ narrator, reading }: { narrator: Narrator; reading: Reading }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const language = spokenLanguageOf(reading.book);
  const rate = useDeviceSetting(rateSetting);
  const chosen = useDeviceSetting(voiceSetting);
  const playing = useStateOf(narrator.state, ({ status }) => isPlaying(status));
  const sleeps = useStateOf(narrator.state, ({ sleep }) => sleep !== null);
  const [sheet, setSheet] = useState<Voice[] | 'sleep' | null>(null);
  const close = () => {
    setSheet(null);
    void bookSurface.call('focus', null);
  };

  return (
    <View role="toolbar" aria-label={t('reader.speech.start')} testID="speech-bar" style={styles.bar}>
      <IconButton glyph={SkipBack} label={t('reader.speech.back')} onPress={() => narrator.skip(-1)} />
      <IconButton
        glyph={playing ? Pause : Play}
        tone="accent"
        filled
        label={t(playing ? 'reader.speech.pause' : 'reader.speech.resume')}
        onPress={() => narrator.playOrPause()}
      />
      <Touchable
        aria-label={t('reader.speech.rate', { rate: format.number(rate) })}
        onPress={() => rateSetting.set(RATES[RATES.indexOf(rate) + 1] ?? 1)}
        style={styles.rate}
      >
        <Text variant="label" centred maxFontSizeMultiplier={1.3}>{`${format.number(rate)}×`}</Text>
      </Touchable>
      <IconButton
        glyph={Moon}
        tone={sleeps ? 'accent' : 'ink'}
        filled={sleeps}
        label={t('reader.speech.sleep.title')}
        accessibilityState={{ selected: sleeps }}
        onPress={() => setSheet('sleep')}
      />
      <IconButton
        glyph={Speech}
        label={t('reader.speech.voice')}
        onPress={() =>
          voicesFor(language).then(setSheet, () => toast(t('reader.speech.noVoice'), { problem: true }))
        }
      />
      <IconButton glyph={X} label={t('reader.speech.stop')} onPress={() => narrator.stop()} />
      {sheet === 'sleep' && <SleepSheet narrator={narrator} onClose={close} />}
      {Array.isArray(sheet) && (
        <ChoiceSheet
          title={t('reader.speech.voice')}
          options={[
            { value: undefined, label: t('reader.speech.systemVoice') },
            ...sheet.map(({ identifier, name }) => ({ value: identifier, label: name })),
          ]}
          value={chosen[language]}
          onChange={(voice) => voiceSetting.set({ ...chosen, [language]: voice })}
          onClose={close}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
  rate: { minWidth: TARGET, height: TARGET, justifyContent: 'center', borderRadius: radius.round },
}));
