import type { Language } from '@domain/language';

import { en } from './en';
import { gu } from './gu';
import { hi } from './hi';

export type PageText = typeof en;

export const PAGE_TEXT: Record<Language, PageText> = { en, gu, hi };
