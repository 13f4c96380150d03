import CircleStop from 'lucide-react-native/icons/circle-stop';
import Speech from 'lucide-react-native/icons/speech';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import type { Sentence } from '@protocol';
import { useFormat, useTranslation } from '@/i18n';
import { deviceSetting, useDeviceSetting } from '@/platform/device-settings';
import { hush, say, voicesFor, type Voice } from '@/platform/speech';
import { bookSurface } from '@/platform/surface';
import { Button, ChoiceSheet, IconButton, toast } from '@/ui';
import { Pill } from './Pill';
import { useSurfaceEvent } from './use-surface-event';

const RATES = [1, 1.2, 1.5, 2, 0.8];
const rateSetting = deviceSetting('speechRate', v.number(), 1);
/** By language. */
const voiceSetting = deviceSetting('speechVoices', v.record(v.string(), v.optional(v.string())), {});

/** Reads aloud from the top of the screen for as long as it is shown, and turns the pages as it goes. */
export function SpeechBar({ language, onStop }: { language: string | null; onStop(): void }): ReactNode {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const spoken = language ?? i18n.language;
  const rate = useDeviceSetting(rateSetting);
  const chosen = useDeviceSetting(voiceSetting);
  const [voices, setVoices] = useState<Voice[] | null>(null);
  const [run, setRun] = useState(0);
  const following = useRef(false);
  // When the reader turns the page themselves, the voice goes on from there.
  useSurfaceEvent('moved', ({ cause }) => cause !== 'layout' && !following.current && setRun(run + 1));

  const end = useEffectEvent((problem?: 'failed' | 'nothing') => {
    if (problem) toast(t(`reader.speech.${problem}`), { problem: true });
    onStop();
  });
  useEffect(() => {
    let wanted = true;
    async function readOn(): Promise<void> {
      for (let after: string | null = null; wanted;) {
        const sentences: Sentence[] = await bookSurface.call('sentences', { after });
        if (wanted && sentences.length === 0) return end(after ? undefined : 'nothing');
        for (const sentence of sentences) {
          if (!wanted) return;
          following.current = true;
          await bookSurface
            .call('follow', (after = sentence.locator))
            .finally(() => (following.current = false));
          if (wanted)
            await say(sentence.text, {
              language: sentence.language ?? spoken,
              rate: rateSetting.get(),
              voice: voiceSetting.get()[spoken],
            });
        }
      }
    }
    readOn().catch(() => wanted && end('failed'));
    return () => {
      wanted = false;
      void hush();
      void bookSurface.call('follow', null);
    };
  }, [run, spoken]);

  return (
    <Pill>
      <IconButton glyph={CircleStop} tone="accent" label={t('reader.speech.stop')} onPress={onStop} />
      <Button
        kind="plain"
        label={t('reader.speech.rate', { rate: format.number(rate) })}
        onPress={() => rateSetting.set(RATES[RATES.indexOf(rate) + 1] ?? 1)}
      />
      <IconButton
        glyph={Speech}
        label={t('reader.speech.voice')}
        onPress={() => voicesFor(spoken).then(setVoices)}
      />
      {voices && (
        <ChoiceSheet
          title={t('reader.speech.voice')}
          options={[
            { value: undefined, label: t('reader.speech.systemVoice') },
            ...voices.map(({ identifier, name }) => ({ value: identifier, label: name })),
          ]}
          value={chosen[spoken]}
          onChange={(voice) => voiceSetting.set({ ...chosen, [spoken]: voice })}
          onClose={() => setVoices(null)}
        />
      )}
    </Pill>
  );
}
