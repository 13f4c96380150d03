import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type * as Real from 'react-native-device-activity';
import { DAY_MS } from '@/domain/duration';
import type { StandIn } from '../phone/stand-in';
import { subscribe, system } from '../phone/system';

const MIN_INTERVAL_MS = 15 * 60_000;
const MAX_MONITORS = 20;
const YEARS_BEFORE_REIWA = 2018;

export const AuthorizationStatus: typeof Real.AuthorizationStatus = {
  notDetermined: 0,
  denied: 1,
  approved: 2,
};
export const UIBlurEffectStyle: StandIn<typeof Real.UIBlurEffectStyle> = { systemThickMaterialDark: 19 };

export const getAuthorizationStatus: StandIn<typeof Real.getAuthorizationStatus> = () =>
  system.screenTimeAccess;
export const onAuthorizationStatusChange: StandIn<typeof Real.onAuthorizationStatusChange> = (listener) =>
  subscribe(system.screenTimeListeners, listener);

export const requestAuthorization: StandIn<typeof Real.requestAuthorization> = async () => {
  system.screenTimeAccess = system.allows ? AuthorizationStatus.approved : AuthorizationStatus.denied;
  system.screenTimeListeners.forEach((listener) =>
    listener({ authorizationStatus: system.screenTimeAccess }),
  );
  if (!system.allows) throw new Error('authorizationCanceled');
};

const idOf = (selection: { activitySelectionId?: string }) => selection.activitySelectionId ?? '';

/** A name with a dot is a website's. */
function countsOf(id: string) {
  const names = system.selections[id] ?? [];
  const sites = names.filter((name) => name.includes('.')).length;
  return { applicationCount: names.length - sites, categoryCount: 0, sites };
}

/** The native record spells `webdomainCount` otherwise than the library's types do. */
export const activitySelectionMetadata: StandIn<typeof Real.activitySelectionMetadata> = (selection) => {
  const { sites, ...counts } = countsOf(idOf(selection));
  return { ...counts, webdomainCount: sites };
};

/** Fire `pick` on it with the names of apps. The app hears only how many. */
export function DeviceActivitySelectionSheetViewPersisted(
  props: ComponentProps<typeof Real.DeviceActivitySelectionSheetViewPersisted>,
): ReactNode {
  const activitySelectionId = props.familyActivitySelectionId;
  function pick(apps: string[]) {
    system.selections[activitySelectionId] = apps;
    const { sites, ...counts } = countsOf(activitySelectionId);
    props.onSelectionChange?.({ nativeEvent: { ...counts, webDomainCount: sites } } as never);
    props.onDismissRequest?.({} as never);
  }
  return <View testID="app-picker" {...{ onPick: pick }} />;
}

/** A year is read in the phone's calendar. Without a date, it is the first such time after `from`. */
function timeOf(components: Real.DateComponents, from: number): number {
  const {
    year,
    month = NaN,
    day,
    hour = 0,
    minute = 0,
    second = 0,
    timeZoneOffsetInSeconds = 0,
  } = components;
  const intoDay = ((hour * 60 + minute) * 60 + second - timeZoneOffsetInSeconds) * 1000;
  if (year === undefined) return from + ((((intoDay - from) % DAY_MS) + DAY_MS) % DAY_MS);
  return Date.UTC(year + (system.calendar === 'japanese' ? YEARS_BEFORE_REIWA : 0), month - 1, day) + intoDay;
}

export const startMonitoring: StandIn<typeof Real.startMonitoring> = async (
  name,
  { intervalStart, intervalEnd, warningTime },
) => {
  const end = timeOf(intervalEnd, Date.now());
  if (system.screenTimeAccess !== AuthorizationStatus.approved) throw new Error('unauthorized');
  if (!(end - timeOf(intervalStart, end - DAY_MS) >= MIN_INTERVAL_MS)) throw new Error('intervalTooShort');
  if (system.monitors.size >= MAX_MONITORS) throw new Error('excessiveActivities');
  const callbacks: [Real.CallbackName, number][] = [
    ['intervalWillEndWarning', end - (warningTime?.minute ?? 0) * 60_000],
    ['intervalDidEnd', end],
  ];
  system.monitors.set(name, new Map(callbacks.filter(([, at]) => at > Date.now())));
};

export const stopMonitoring: StandIn<typeof Real.stopMonitoring> = (names = [...system.monitors.keys()]) => {
  for (const name of names)
    if (system.monitors.delete(name)) system.lateCallbacks.push(`${name} intervalDidEnd`);
};

export const getActivities: StandIn<typeof Real.getActivities> = () => [...system.monitors.keys()];

export const configureActions: StandIn<typeof Real.configureActions> = ({
  activityName,
  callbackName,
  actions,
}) => void system.actions.set(`${activityName} ${callbackName}`, actions);

export const cleanUpAfterActivity: StandIn<typeof Real.cleanUpAfterActivity> = (name) => {
  for (const key of system.actions.keys()) if (key.startsWith(name)) system.actions.delete(key);
};

export const blockSelection: StandIn<typeof Real.blockSelection> = (selection) =>
  void (system.blocked = system.selections[idOf(selection)] ?? []);
export const resetBlocks: StandIn<typeof Real.resetBlocks> = () => void (system.blocked = []);
export const isShieldActive: StandIn<typeof Real.isShieldActive> = () => system.blocked.length > 0;
export const updateShield: StandIn<typeof Real.updateShield> = (look, actions) =>
  void (system.shield = { ...look, actions });
