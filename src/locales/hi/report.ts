import type { en } from '@/locales/en';

export const report: typeof en.report = {};
