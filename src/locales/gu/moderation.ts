import type { en } from '@/locales/en';

export const moderation: typeof en.moderation = {};
