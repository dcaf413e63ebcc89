import type { Day } from './day';
import { acceptText, opening, type TextRule } from './text';

export const ENTRY_TITLE: TextRule = { max: 80, tooLong: 'The title is too long.' };
export const ENTRY_BODY: TextRule = {
  max: 5000,
  tooLong: 'The entry is too long.',
  blank: 'The entry cannot be empty. Write a few words first.',
};
const PREVIEW_LENGTH = 140;

/** An entry without its words. */
export interface EntryStub {
  id: string;
  writtenOn: Day;
}

export interface EntryForm {
  title: string;
  body: string;
}

export function acceptEntry(form: EntryForm): EntryForm {
  return { title: acceptText(form.title, ENTRY_TITLE), body: acceptText(form.body, ENTRY_BODY) };
}

export function entryPreview({ title, body }: EntryForm): string {
  return [title, opening(body, PREVIEW_LENGTH)].filter(Boolean).join('\n');
}
