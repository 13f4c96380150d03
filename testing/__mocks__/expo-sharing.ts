import { File } from 'expo-file-system';
import type * as Real from 'expo-sharing';
import { deviceState } from '../phone/device';
import type { StandIn } from '../phone/stand-in';

export const sharing = deviceState(() => ({
  incoming: [] as StandIn<Real.ResolvedSharePayload>[],
  shared: [] as string[],
}));

export const getSharedPayloads: StandIn<typeof Real.getSharedPayloads> = () => sharing.incoming;
export const getResolvedSharedPayloadsAsync: StandIn<typeof Real.getResolvedSharedPayloadsAsync> = async () =>
  sharing.incoming;
export const shareAsync: typeof Real.shareAsync = async (uri) => void sharing.shared.push(uri);

/** As the real one does, it deletes the files. */
export const clearSharedPayloads: typeof Real.clearSharedPayloads = () => {
  for (const { contentUri } of sharing.incoming.splice(0)) if (contentUri) new File(contentUri).delete();
};
