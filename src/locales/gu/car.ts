import type { en } from '@/locales/en';

export const car: typeof en.car = {};
