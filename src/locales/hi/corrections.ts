import type { en } from '@/locales/en';

export const corrections: typeof en.corrections = {};
