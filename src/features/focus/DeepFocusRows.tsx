import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { blocking, type Picked } from '@/platform/blocking';
import { useDeviceSetting } from '@/platform/device-settings';
import { Row, space, SwitchRow, Text } from '@/ui';
import { deepSetting } from './preferences';

/** With more than this many, Screen Time is reported to block none. */
const MAX_APPS = 50;

/** The Deep Focus switch with its permission and its choice of apps, for a card. */
export function DeepFocusRows(): ReactNode {
  const { t } = useTranslation();
  const access = useSyncExternalStore(blocking.onAccessChange, blocking.access);
  const deep = useDeviceSetting(deepSetting);
  const [picked, setPicked] = useState(blocking.picked);
  const [picking, setPicking] = useState(false);
  const granted = access === 'granted';
  const total = picked.apps + picked.others;

  function turn(on: boolean): void {
    if (on && total === 0) setPicking(true);
    else deepSetting.set(on);
  }

  function pick(choice: Picked): void {
    setPicked(choice);
    deepSetting.set(choice.apps + choice.others > 0);
  }

  async function allow(): Promise<void> {
    await blocking.ask();
    if (blocking.access() === 'granted') turn(true);
  }

  return (
    <>
      <SwitchRow
        label={t('focus.deep.title')}
        detail={granted ? t('focus.deep.granted') : undefined}
        on={granted && deep}
        disabled={!granted}
        onChange={turn}
      />
      {access === 'unsupported' && <Reason text={t('focus.deep.unsupported')} />}
      {(access === 'unasked' || access === 'denied') && (
        <Row
          label={t('focus.deep.allow')}
          detail={t(`focus.deep.${access}`)}
          tone="accent"
          opens
          onPress={allow}
        />
      )}
      {granted && deep && (
        <Row
          label={t('focus.deep.apps')}
          value={t('focus.deep.chosen', { total })}
          detail={picked.apps > MAX_APPS ? t('focus.deep.tooMany', { limit: MAX_APPS }) : undefined}
          opens
          onPress={() => setPicking(true)}
        />
      )}
      {picking && <blocking.AppPicker onChange={pick} onClose={() => setPicking(false)} />}
    </>
  );
}

/** Apart from the disabled row, whose text is faded. */
function Reason({ text }: { text: string }): ReactNode {
  return (
    <Text variant="small" tone="quiet" style={styles.reason}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: space.l, paddingBottom: space.m, marginTop: -space.s },
});
