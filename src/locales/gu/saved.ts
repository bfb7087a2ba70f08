import type { en } from '@/locales/en';

export const saved: typeof en.saved = {};
