import { toLatinDigits } from '@domain/numberText';

export const VERIFICATION_CODE_LENGTH = 6;

/** What an account signs in with. Firebase's client and admin user objects both match. */
export interface Contact {
  phoneNumber?: string | null;
  email?: string | null;
}

/** Includes Unicode dashes and the direction marks around a number copied from a contact list. */
const SEPARATORS = /[\s().\u200b-\u2015\u202a-\u202e\u2066-\u2069-]/g;

const INDIAN_MOBILE_NUMBER = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;

/** Returns the Indian mobile number in `text` in E.164 form, or `null` if it is not one. */
export function parsePhoneNumber(text: string): string | null {
  const match = INDIAN_MOBILE_NUMBER.exec(normalizeDigits(text));
  return match && `+91${match[1]}`;
}

/** Returns the code in `text` in Latin digits, or `null` if it is not a complete code. */
export function parseVerificationCode(text: string): string | null {
  const code = normalizeDigits(text);
  return /^\d+$/.test(code) && code.length === VERIFICATION_CODE_LENGTH ? code : null;
}

/** The part of a contact that can stay on screen: four digits, or an initial and a domain. */
export function maskContact({ phoneNumber, email }: Contact): string {
  if (phoneNumber) return `•••••• ${phoneNumber.slice(-4)}`;
  return email ? `${email[0]}•••${email.slice(email.lastIndexOf('@'))}` : '';
}

function normalizeDigits(text: string): string {
  return toLatinDigits(text).replace(SEPARATORS, '');
}
