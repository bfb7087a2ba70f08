import type { en } from '@/locales/en';

export const settings: typeof en.settings = {
  language: 'ભાષા',
  appearance: 'દેખાવ',
  appearances: { system: 'આપમેળે', light: 'લાઇટ', dark: 'ડાર્ક' },
  community: 'બીજા ડ્રાઇવરોને મદદ કરો',
  about: 'વારો વિશે',
  version: 'વારો {{version}} · દરેક ડ્રાઇવર માટે મફત',
};
