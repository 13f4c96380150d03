import { File } from 'expo-file-system';
import { deviceState } from '../phone/device';

export const sharing = deviceState(() => ({ incoming: [], shared: [] }));

export const getSharedPayloads = () => sharing.incoming;
export const getResolvedSharedPayloadsAsync = async () => sharing.incoming;
export const shareAsync = async (uri) => void sharing.shared.push(uri);

/** As the real one does, it deletes the files. */
export function clearSharedPayloads() {
  for (const { contentUri } of sharing.incoming.splice(0)) new File(contentUri).delete();
}
