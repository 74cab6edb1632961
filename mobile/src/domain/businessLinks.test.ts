import fc from 'fast-check';

import { toPhoneUrl, toWebLink } from './businessLinks';

test.each([
  ['+1 202-555-0143', 'tel:+12025550143'],
  ['(202) 555.0143 ', 'tel:2025550143'],
  ['Tel. +1 202 555 0143', 'tel:+12025550143'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['+1 202 555 0143; +1 202 555 0144', 'tel:+12025550143'],
  ['202-555-0143 ext. 12', 'tel:2025550143'],
])('the phone "%s" dials %s', (phone, expected) => {
  expect(toPhoneUrl(phone)).toBe(expected);
});

test.each([
  '',
  'ask inside',
  '*#06#',
  '1-800-EXAMPLE',
  '2025550143?body=x',
  '2025550143 / 2025550144',
])('the phone "%s" is not dialled', (phone) => {
  expect(toPhoneUrl(phone)).toBeNull();
});

test('a phone URL never holds anything but digits and a leading plus', () => {
  const phone = fc.string({ unit: fc.constantFrom(...'0123456789+*#;,?&x ()') });
  fc.assert(fc.property(phone, (text) => /^(tel:\+?\d+)?$/.test(toPhoneUrl(text) ?? '')));
});

test('a web link names its site without www', () => {
  expect(toWebLink('https://www.example.com/menu?day=1')).toEqual({
    url: 'https://www.example.com/menu?day=1',
    siteName: 'example.com',
  });
});

test('a bare host opens over https', () => {
  expect(toWebLink(' www.example.com/menu').url).toBe('https://www.example.com/menu');
});

test('a user name in the address does not pass for the site', () => {
  expect(toWebLink('https://example.com@example.net/').siteName).toBe('example.net');
});

test.each([
  '',
  'see the door',
  'javascript:alert(1)',
  'file:///notes.txt',
  'tel:123',
  'intent://example.com',
])('"%s" is not a web link', (address) => {
  expect(toWebLink(address)).toBeNull();
});
