import * as v from 'valibot';

import { type Note, type NoteContent, type NoteDraft, noteSchema } from './note';

// Edits apply to the stored entries rather than to parsed notes, so an entry or a field that this
// version cannot read is written back unchanged.

export const noteEntriesSchema = v.array(v.unknown());
export type NoteEntries = v.InferOutput<typeof noteEntriesSchema>;

export interface ParsedNotes {
  /** Newest first. */
  notes: Note[];
  unreadableCount: number;
}

export interface NoteChange {
  /** The note as the editor opened it. */
  original: NoteDraft;
  edits: Partial<NoteContent>;
}

function hasId(entry: unknown, id: string): entry is { id: string } {
  return typeof entry === 'object' && entry !== null && 'id' in entry && entry.id === id;
}

export function parseNoteEntries(entries: NoteEntries): ParsedNotes {
  const notes = entries
    .map((entry) => v.safeParse(noteSchema, entry))
    .flatMap((parsed) => (parsed.success ? parsed.output : []))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return { notes, unreadableCount: entries.length - notes.length };
}

export function upsertNoteEntry(
  entries: NoteEntries,
  { original, edits }: NoteChange,
  updatedAt: string,
): NoteEntries {
  if (!entries.some((entry) => hasId(entry, original.id))) {
    return [{ createdAt: updatedAt, ...original, ...edits, updatedAt }, ...entries];
  }
  return entries.map((entry) =>
    hasId(entry, original.id) ? { ...entry, ...edits, updatedAt } : entry,
  );
}

export function removeNoteEntry(entries: NoteEntries, id: string): NoteEntries {
  return entries.filter((entry) => !hasId(entry, id));
}
