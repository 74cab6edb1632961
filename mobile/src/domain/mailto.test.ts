import { URL } from 'node:url';

import fc from 'fast-check';

import { buildMailtoUrl } from './mailto';

function parseFields(body) {
  return Object.fromEntries(
    new URL(buildMailtoUrl('contact@example.com', { subject: 'Hi', body })).searchParams,
  );
}

test('a body that looks like a header adds no recipient', () => {
  expect(parseFields('Gas&bcc=x@example.com')).toEqual({
    subject: 'Hi',
    body: 'Gas&bcc=x@example.com',
  });
});

test('any printable body reaches the mail app unchanged', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (body) => {
      expect(parseFields(body)).toEqual({ subject: 'Hi', body });
    }),
  );
});

test('every line break becomes CRLF', () => {
  expect(parseFields('a\nb\r\nc\rd').body).toBe('a\r\nb\r\nc\r\nd');
});

test('a lone surrogate becomes the replacement character', () => {
  expect(parseFields('🚗\ud83d').body).toBe('🚗\ufffd');
});

test('spaces and plus signs are percent-encoded', () => {
  expect(buildMailtoUrl('app+ios@example.com', { subject: 'a b', body: '+1' })).toBe(
    'mailto:app%2Bios@example.com?subject=a%20b&body=%2B1',
  );
});
