import type { en } from '@/locales/en';

export const trip: typeof en.trip = {};
