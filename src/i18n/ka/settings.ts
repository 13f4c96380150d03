import type { Strings } from '../en';

export const settings: Strings['settings'] = {
  scheme: 'აპის ფერები',
  schemes: { system: 'ავტომატური', light: 'ნათელი', dark: 'მუქი' },
  language: 'ენა',
  deviceLanguage: 'როგორც მოწყობილობაზე',
};
