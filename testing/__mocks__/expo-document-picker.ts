import { deviceState } from '../phone/device';

export const picker = deviceState(() => ({ assets: null }));

export const getDocumentAsync = async () => ({ canceled: !picker.assets, assets: picker.assets });
