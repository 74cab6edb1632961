import { createSnapshot } from '@test/notes';

import { getNotePreview, validateNoteEdit } from './note';

test.each([
  ['title', 80],
  ['body', 10_000],
])('a %s can have up to %i characters', (field, maxLength) => {
  expect(validateNoteEdit(field, '', 'a'.repeat(maxLength))).toBeUndefined();
  expect(validateNoteEdit(field, '', 'a'.repeat(maxLength + 1))).toBe(
    `That is 1 character over the limit of ${maxLength}, so it was not added.`,
  );
});

test('stored text that is over the limit can be shortened', () => {
  expect(validateNoteEdit('title', 'a'.repeat(100), 'a'.repeat(99))).toBeUndefined();
});

test('a preview joins the lines of the body', () => {
  expect(getNotePreview({ title: ' Utah ', body: 'Fuel\r\n\r\nLunch' })).toEqual({
    heading: 'Utah',
    excerpt: 'Fuel Lunch',
  });
});

test('an untitled note is headed by its first line', () => {
  expect(getNotePreview({ title: ' ', body: '\nFuel\nLunch' })).toEqual({
    heading: 'Fuel',
    excerpt: 'Lunch',
  });
});

test('a note without text is headed by its trip', () => {
  expect(getNotePreview({ title: '', body: '', snapshot: createSnapshot() }).heading).toBe(
    '300 mi at 60 mph',
  );
});
