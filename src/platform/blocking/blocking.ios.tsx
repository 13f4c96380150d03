import { colord } from 'colord';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as ScreenTime from 'react-native-device-activity';
import { scheduleUntil } from './schedule';
import type { AppPickerProps, Block, Blocking, Picked } from './types';

/** The library keeps the opaque tokens under this name. */
const SELECTION = { activitySelectionId: 'deep-focus' };

/** The picker's event says `webDomainCount`, as the library's types do, and the stored selection `webdomainCount`. */
type Counts = ScreenTime.ActivitySelectionMetadata & { webdomainCount?: number };

const count = (selection?: Counts): Picked => ({
  apps: selection?.applicationCount ?? 0,
  others: (selection?.categoryCount ?? 0) + (selection?.webDomainCount ?? selection?.webdomainCount ?? 0),
});

function AppPicker({ onChange, onClose }: AppPickerProps): ReactNode {
  return (
    <ScreenTime.DeviceActivitySelectionSheetViewPersisted
      familyActivitySelectionId={SELECTION.activitySelectionId}
      onSelectionChange={({ nativeEvent }) => onChange(count(nativeEvent))}
      onDismissRequest={onClose}
      style={styles.anchor}
    />
  );
}

function color(hex: string) {
  const { r: red, g: green, b: blue } = colord(hex).toRgb();
  return { red, green, blue };
}

function describeShield({ shield, colors, offer: { bookId, ...words } }: Block): void {
  ScreenTime.updateShield(
    {
      iconSystemName: 'book.fill',
      iconTint: color(colors.accent),
      backgroundColor: color(colors.paper),
      backgroundBlurStyle: ScreenTime.UIBlurEffectStyle.systemThickMaterialDark,
      title: shield.title,
      titleColor: color(colors.ink),
      subtitle: shield.subtitle,
      subtitleColor: color(colors.quiet),
      primaryButtonLabel: shield.read,
      primaryButtonLabelColor: color(colors.onAccent),
      primaryButtonBackgroundColor: color(colors.accent),
      secondaryButtonLabel: shield.close,
      secondaryButtonLabelColor: color(colors.quiet),
    },
    {
      primary: {
        behavior: 'close',
        actions: [
          { type: 'sendNotification', payload: { ...words, identifier: 'shield', userInfo: { bookId } } },
        ],
      },
      secondary: { behavior: 'close' },
    },
  );
}

/** The block goes first, so that a kill in between leaves none without its monitor. */
function lift(): void {
  ScreenTime.resetBlocks();
  for (const name of ScreenTime.getActivities()) {
    // Stopping a monitor fires its end, whose actions would lift the next Focus's block.
    ScreenTime.cleanUpAfterActivity(name);
    ScreenTime.stopMonitoring([name]);
  }
}

async function enforce(block: Block | null): Promise<void> {
  if (!block) return lift();
  describeShield(block);
  const monitored = ScreenTime.getActivities().some((name) => name.startsWith(block.focusId));
  if (monitored && ScreenTime.isShieldActive()) return;

  // A monitor whose block is gone may have fired already, so a block always gets a new one.
  lift();
  const activityName = `${block.focusId}.${randomUUID()}`;
  for (const callbackName of ['intervalWillEndWarning', 'intervalDidEnd'] as const) {
    ScreenTime.configureActions({ activityName, callbackName, actions: [{ type: 'resetBlocks' }] });
  }
  try {
    await ScreenTime.startMonitoring(activityName, scheduleUntil(block.endsAt, Date.now()), []);
  } catch (error) {
    ScreenTime.cleanUpAfterActivity(activityName);
    throw error;
  }
  // The app may have been suspended meanwhile, until after the monitor's callbacks.
  if (Date.now() < block.endsAt) ScreenTime.blockSelection(SELECTION);
}

export const blocking: Blocking = {
  access() {
    const status = ScreenTime.getAuthorizationStatus();
    if (status === ScreenTime.AuthorizationStatus.approved) return 'granted';
    return status === ScreenTime.AuthorizationStatus.denied ? 'denied' : 'unasked';
  },
  onAccessChange(listener) {
    const subscription = ScreenTime.onAuthorizationStatusChange(listener);
    return () => subscription.remove();
  },
  // It rejects when the reader declines, which `access` then tells.
  ask: () => ScreenTime.requestAuthorization('individual').catch(() => {}),
  picked: () => count(ScreenTime.activitySelectionMetadata(SELECTION)),
  AppPicker,
  enforce,
};

const styles = StyleSheet.create({ anchor: { position: 'absolute', width: 1, height: 1 } });
