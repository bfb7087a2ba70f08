import { describe, expect, it } from 'vitest';

import { en } from '@/locales/en';
import { gu } from '@/locales/gu';
import { hi } from '@/locales/hi';

function flattenTable(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTable(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(table) {
  const entries = flattenTable(table).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);
  return Object.fromEntries(entries);
}

function findKeys(table, predicate) {
  return flattenTable(table).flatMap(([key, text]) => (predicate(text) ? key : []));
}

describe.each([
  {
    language: 'Gujarati',
    table: gu,
    script: /\p{sc=Gujarati}/u,
    otherScript: /\p{sc=Devanagari}/u,
  },
  { language: 'Hindi', table: hi, script: /\p{sc=Devanagari}/u, otherScript: /\p{sc=Gujarati}/u },
])('the $language table', ({ table, script, otherScript }) => {
  it('has the keys and placeholders of the English table', () => {
    expect(getPlaceholdersByKey(table)).toStrictEqual(getPlaceholdersByKey(en));
  });

  it('uses Latin digits only', () => {
    expect(findKeys(table, (text) => /[૦-૯०-९]/.test(text))).toEqual([]);
  });

  it('has no letter of the other Indic script', () => {
    expect(findKeys(table, (text) => otherScript.test(text))).toEqual([]);
  });

  it('has no untranslated English phrase', () => {
    const isEnglishPhrase = (text) => !script.test(text) && / [a-z]{2,}/.test(text);
    expect(findKeys(table, isEnglishPhrase)).toEqual([]);
  });
});
