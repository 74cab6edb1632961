import * as v from 'valibot';

import { timestampSchema } from './clock';
import { formatCount } from './quantityFormat';
import { tripSnapshotSchema } from './tripSnapshot';
import { getTripTitle } from './tripTitle';

export const MAX_NOTE_LENGTHS = { title: 80, body: 10_000 };

export type NoteTextField = keyof typeof MAX_NOTE_LENGTHS;

/** More than the list's two lines hold at any width. */
const MAX_EXCERPT_LENGTH = 240;

export const noteSchema = v.object({
  id: v.string(),
  title: v.string(),
  body: v.string(),
  // An unreadable snapshot does not hide the note's text.
  snapshot: v.fallback(v.optional(tripSnapshotSchema), undefined),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Note = v.InferOutput<typeof noteSchema>;

export type NoteContent = Pick<Note, 'title' | 'body' | 'snapshot'>;

/** A note in the editor. It has no timestamps until it is saved. */
export type NoteDraft = NoteContent & Pick<Note, 'id'>;

export function isNoteEmpty({ title, body, snapshot }: NoteContent): boolean {
  return title.trim() === '' && body.trim() === '' && !snapshot;
}

/** Why an edit is refused, if it is. Text that is already too long can always be shortened. */
export function validateNoteEdit(
  field: NoteTextField,
  text: string,
  editedText: string,
): string | undefined {
  const maxLength = MAX_NOTE_LENGTHS[field];
  if (editedText.length <= Math.max(maxLength, text.length)) return undefined;
  const excess = formatCount(editedText.length - maxLength, 'character');
  return `That is ${excess} over the limit of ${maxLength}, so it was not added.`;
}

/** What the list shows. An untitled note is headed by its first line, or else by its trip. */
export function getNotePreview({ title, body, snapshot }: NoteContent): {
  heading: string;
  excerpt: string;
} {
  const text = `${title}\n${body.trim()}`.trim();
  const [firstLine = '', ...otherLines] = text
    .slice(0, MAX_NOTE_LENGTHS.title + MAX_EXCERPT_LENGTH)
    .split(/\s*\n\s*/);
  const defaultHeading = snapshot ? getTripTitle(snapshot.input) : 'Untitled note';
  return { heading: firstLine || defaultHeading, excerpt: otherLines.join(' ') };
}
