import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { maskContact, parsePhoneNumber, parseVerificationCode } from '@domain/accounts/contact';

describe('parsePhoneNumber', () => {
  it.each([
    '9825012345',
    '098250 12345',
    '+91-98250-12345',
    '(+91) 98250.12345',
    '+91 0 98250 12345',
    '0091 98250 12345',
    '919825012345',
    '૯૮૨૫૦ ૧૨૩૪૫',
    '९८२५० १२३४५',
    '\u202a+91\u00a098250\u201112345\u202c',
  ])('reads %j as +919825012345', (text) => {
    expect(parsePhoneNumber(text)).toBe('+919825012345');
  });

  it.each([
    '',
    '98250',
    '98250123456',
    '1234567890',
    '+1 982 501 2345',
    '+9198250123',
    '9825O12345',
  ])('rejects %j', (text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  });

  it('reads any mobile number after any prefix, also one that starts with 91', () => {
    const mobileNumber = fc.stringMatching(/^(91|[6-9][0-9])[0-9]{8}$/);
    const prefix = fc.constantFrom('', '0', '91', '+91 ', '0091');
    const property = fc.property(prefix, mobileNumber, (typedPrefix, digits) => {
      expect(parsePhoneNumber(typedPrefix + digits)).toBe(`+91${digits}`);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('parseVerificationCode', () => {
  it.each(['012345', ' 012 345 ', '૦૧૨૩૪૫'])('reads %j as 012345', (text) => {
    expect(parseVerificationCode(text)).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a'])('rejects %j', (text) => {
    expect(parseVerificationCode(text)).toBeNull();
  });
});

describe('maskContact', () => {
  it.each([
    [{ phoneNumber: '+919825012345' }, '•••••• 2345'],
    [{ phoneNumber: null, email: 'ramesh@example.com' }, 'r•••@example.com'],
    [{}, ''],
  ])('shows %j as %j', (contact, expected) => {
    expect(maskContact(contact)).toBe(expected);
  });
});
