import type { en } from '@/locales/en';

export const station: typeof en.station = {};
