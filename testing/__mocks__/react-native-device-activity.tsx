import { View } from 'react-native';
import { subscribe, system } from '../phone/system';

const MIN_INTERVAL_MS = 15 * 60_000;
const MAX_MONITORS = 20;

export const AuthorizationStatus = { notDetermined: 0, denied: 1, approved: 2 };
export const UIBlurEffectStyle = { systemThickMaterialDark: 19 };

export const getAuthorizationStatus = () => system.screenTimeAccess;
export const onAuthorizationStatusChange = (listener) => subscribe(system.screenTimeListeners, listener);

export async function requestAuthorization() {
  system.screenTimeAccess = system.allows ? AuthorizationStatus.approved : AuthorizationStatus.denied;
  system.screenTimeListeners.forEach((listener) => listener());
  if (!system.allows) throw new Error('authorizationCanceled');
}

export const activitySelectionMetadata = ({ activitySelectionId }) => ({
  applicationCount: system.selections[activitySelectionId]?.length ?? 0,
  categoryCount: 0,
  webDomainCount: 0,
});

/** Fire `pick` on it with the names of apps. The app hears only how many. */
export function DeviceActivitySelectionSheetViewPersisted(props) {
  const activitySelectionId = props.familyActivitySelectionId;
  function pick(apps) {
    system.selections[activitySelectionId] = apps;
    props.onSelectionChange({ nativeEvent: activitySelectionMetadata({ activitySelectionId }) });
    props.onDismissRequest();
  }
  return <View testID="app-picker" onPick={pick} />;
}

const timeOf = ({ year, month, day, hour, minute, second, timeZoneOffsetInSeconds }) =>
  Date.UTC(year, month - 1, day, hour, minute, second - timeZoneOffsetInSeconds);

export async function startMonitoring(name, { intervalStart, intervalEnd, warningTime }) {
  const end = timeOf(intervalEnd);
  if (system.screenTimeAccess !== AuthorizationStatus.approved) throw new Error('unauthorized');
  if (!(end - timeOf(intervalStart) >= MIN_INTERVAL_MS)) throw new Error('intervalTooShort');
  if (system.monitors.size >= MAX_MONITORS) throw new Error('excessiveActivities');
  const callbacks = [
    ['intervalWillEndWarning', end - warningTime.minute * 60_000],
    ['intervalDidEnd', end],
  ];
  system.monitors.set(name, new Map(callbacks.filter(([, at]) => at > Date.now())));
}

export function stopMonitoring(names) {
  for (const name of names)
    if (system.monitors.delete(name)) system.lateCallbacks.push(`${name} intervalDidEnd`);
}

export const getActivities = () => [...system.monitors.keys()];

export const configureActions = ({ activityName, callbackName, actions }) =>
  void system.actions.set(`${activityName} ${callbackName}`, actions);

export function cleanUpAfterActivity(name) {
  for (const key of system.actions.keys()) if (key.startsWith(name)) system.actions.delete(key);
}

export const blockSelection = ({ activitySelectionId }) =>
  void (system.blocked = system.selections[activitySelectionId] ?? []);
export const resetBlocks = () => void (system.blocked = []);
export const isShieldActive = () => system.blocked.length > 0;
export const updateShield = (look, actions) => void (system.shield = { ...look, actions });
