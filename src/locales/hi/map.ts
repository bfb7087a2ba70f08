import type { en } from '@/locales/en';

export const map: typeof en.map = {};
