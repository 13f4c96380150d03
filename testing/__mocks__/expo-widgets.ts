import { Buffer } from 'node:buffer';
import type * as Real from 'expo-widgets';
import type { StandIn } from '../phone/stand-in';
import { system, type Activity } from '../phone/system';

const MAX_ACTIVITY_BYTES = 4096;
const MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };
const VIEWS = ['HStack', 'VStack', 'Text', 'Image', 'Spacer', 'ProgressView'];
const MODIFIERS =
  `activityBackgroundTint background containerBackground font foregroundStyle frame labelsHidden lineLimit
  monospacedDigit multilineTextAlignment padding tint widgetURL`.split(/\s+/);

/** Runs a layout as the extension does: from its source, with nothing in scope but SwiftUI. */
function draw(source: unknown, props: object | undefined, environment: object): unknown {
  const jsx = (type: unknown, viewProps: object) => ({ type, ...viewProps });
  const scope = {
    ...Object.fromEntries(VIEWS.map((name) => [name, name])),
    ...Object.fromEntries(MODIFIERS.map((name) => [name, (value: unknown) => ({ [name]: value })])),
    _jsx: jsx,
    _jsxs: jsx,
    _jsxDEV: jsx,
  };
  if (typeof source !== 'string') throw new Error('A layout needs the "widget" directive');
  return new Function(...Object.keys(scope), `return (${source})`)(...Object.values(scope))(
    props,
    environment,
  );
}

function carried(props: object): object {
  // The props travel as a JSON string inside the activity's own JSON.
  if (Buffer.byteLength(JSON.stringify({ props: JSON.stringify(props) })) > MAX_ACTIVITY_BYTES) {
    throw new Error('A Live Activity holds at most 4 KB');
  }
  return JSON.parse(JSON.stringify(props));
}

export const createLiveActivity: StandIn<typeof Real.createLiveActivity> = (_name, layout) => ({
  getInstances: () => [...system.activities],
  start(props, url, staleDate) {
    if (!system.activitiesEnabled) throw new Error('Live Activities are not enabled');
    const activity: Activity = {
      url,
      staleDate,
      props: carried(props),
      draw: () => draw(layout, activity.props, { isStale: Date.now() >= Number(activity.staleDate) }),
      update: async (next, stale) => void Object.assign(activity, { props: carried(next), staleDate: stale }),
      async end(policy) {
        if (policy === 'immediate')
          system.activities = system.activities.filter((other) => other !== activity);
      },
    };
    system.activities.push(activity);
    return activity;
  },
});

export const createWidget: StandIn<typeof Real.createWidget> = (_name, layout) => ({
  updateTimeline(entries) {
    const drawer =
      (props?: object) =>
      (iosVersion = 17) =>
        draw(layout, props, iosVersion >= 17 ? { widgetContentMargins: MARGINS } : {});
    system.widgetTimeline = entries.map(({ date, props }) => ({ date, draw: drawer(props) }));
    system.drawWidgetPlaceholder = drawer(undefined);
  },
});
