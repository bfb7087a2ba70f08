import Sanscript from '@indic-transliteration/sanscript';

type Rule = [pattern: RegExp, replacement: string];

/** Replaces the signs of loan words, which IAST lacks, in decomposed Gujarati and Devanagari. */
const LOAN_SIGN_RULES: Rule[] = [
  [/\u093c|\u0abc|\u200c|\u200d/g, ''],
  [/ॉ/g, 'ो'],
  [/ૉ/g, 'ો'],
  [/ऑ/g, 'ओ'],
  [/ઑ/g, 'ઓ'],
  [/ँ/g, 'ं'],
];

const VOWEL = '[aāiīuūeo]';
const CONSONANT = '[^aāiīuūeo]h?';
const SYLLABLE = CONSONANT + VOWEL;

/** Turns the IAST spelling of one word into its pronunciation. */
const PRONUNCIATION_RULES: Rule[] = [
  [/ṃ(?=[bmp])/g, 'm'],
  [/ṃ/g, 'n'],
  [/ṛ/g, 'ru'],
  [/c/g, 'ch'],
  // The inherent vowel is silent at the end of a word and between two syllables: rājakoṭa, rājkoṭ.
  [new RegExp(`(?<=${VOWEL}.+)a$`), ''],
  // Of two such vowels in a row, the second is the silent one: pālanapur, pālanpur.
  [new RegExp(`(?<=${VOWEL}${CONSONANT})a(?=${SYLLABLE})(?!${CONSONANT}a${SYLLABLE})`, 'g'), ''],
];

/** Merges the Latin spellings that people use for one sound. */
const SPELLING_RULES: Rule[] = [
  [/\p{M}|['’]/gu, ''],
  [/[^a-z0-9]+/g, ' '],
  [/c(?!c?h|$)|q/g, 'k'],
  [/x/g, 'ks'],
  [/f/g, 'p'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/([bcdgjkpst])h+/g, '$1'],
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/([a-z])\1+/g, '$1'],
];

/** Reduces Latin, Gujarati or Devanagari `text` to Latin words that approximate its sound. */
export function toPhoneticKey(text: string): string {
  const latinText = applyRules(text.toLowerCase().normalize('NFD'), LOAN_SIGN_RULES)
    .replace(/\p{Script=Gujarati}+/gu, (word) => transliterateWord(word, 'gujarati'))
    .replace(/\p{Script=Devanagari}+/gu, (word) => transliterateWord(word, 'devanagari'));
  return applyRules(latinText.normalize('NFD'), SPELLING_RULES).trim();
}

/** Drops spaces and every vowel but an initial one. Spellings of a name differ most in those. */
export function toConsonantKey(phoneticKey: string): string {
  return phoneticKey.replace(/(?<!^)[aeiou ]/g, '');
}

function transliterateWord(word: string, script: string): string {
  return applyRules(Sanscript.t(word, script, 'iast'), PRONUNCIATION_RULES);
}

function applyRules(text: string, rules: Rule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
