import type * as Real from 'expo-document-picker';
import { deviceState } from '../phone/device';

export const picker = deviceState(() => ({ assets: null as Real.DocumentPickerAsset[] | null }));

export const getDocumentAsync: typeof Real.getDocumentAsync = async () =>
  picker.assets ? { canceled: false, assets: picker.assets } : { canceled: true, assets: null };
