import type { en } from '@/locales/en';

export const reminders: typeof en.reminders = {};
