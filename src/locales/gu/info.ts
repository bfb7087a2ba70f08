import type { en } from '@/locales/en';

export const info: typeof en.info = {};
