import type * as Real from 'expo-document-picker';
import { deviceState } from '../phone/device';

export const picker = deviceState(() => ({
  assets: null as Real.DocumentPickerAsset[] | null,
  options: undefined as Real.DocumentPickerOptions | undefined,
  error: null as Error | null,
  isOpen: false,
}));

export const getDocumentAsync: typeof Real.getDocumentAsync = async (options) => {
  if (picker.isOpen)
    throw Object.assign(new Error('Picking is in progress'), { code: 'ERR_PICKING_IN_PROGRESS' });
  Object.assign(picker, { options, isOpen: true });
  await Promise.resolve();
  picker.isOpen = false;
  if (picker.error) throw picker.error;
  return picker.assets ? { canceled: false, assets: picker.assets } : { canceled: true, assets: null };
};
