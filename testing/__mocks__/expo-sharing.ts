import { File } from 'expo-file-system';
import type * as Real from 'expo-sharing';
import { deviceState } from '../phone/device';
import type { StandIn } from '../phone/stand-in';

export const sharing = deviceState(() => ({
  /** Each share replaces the one before. */
  incoming: [] as StandIn<Real.SharePayload>[],
  shared: [] as string[],
}));

export const getSharedPayloads: StandIn<typeof Real.getSharedPayloads> = () => [...sharing.incoming];
export const shareAsync: typeof Real.shareAsync = async (uri) => void sharing.shared.push(uri);

/** As on iOS, it deletes the files. */
export const clearSharedPayloads: typeof Real.clearSharedPayloads = () => {
  for (const { value } of sharing.incoming.splice(0))
    if (value?.startsWith('file:')) new File(value).delete();
};
