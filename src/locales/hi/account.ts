import type { en } from '@/locales/en';

export const account: typeof en.account = {};
