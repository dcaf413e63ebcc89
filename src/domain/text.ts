import { Refusal } from './refusal';
import { numeral } from './wording';

export interface TextRule {
  max: number;
  /** The sentence that opens the refusal of a text over `max`. */
  tooLong: string;
  /** The refusal of a blank text. Without one, the field is optional. */
  blank?: string;
}

/** Past this many UTF-16 units a field turns the paste away, since laying it out would freeze. */
export const FIELD_CAPACITY = 20_000;

/** Spaces, controls, fillers, joiners, direction marks, variation selectors and tags. */
const SHOWS_NOTHING =
  /[\s\0-\x1f\x7f-\x9f\u00ad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]|\u034f|[\u17b4\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|\udb40[\udc00-\uddef]/g;

export function visibleCharacters(raw: string): string {
  return raw.replace(SHOWS_NOTHING, '');
}

/** NULs go because iOS's SQLite binding ends a string at the first one. */
export function cleanText(raw: string): string {
  return visibleCharacters(raw) === '' ? '' : raw.replace(/\0/g, '').trim();
}

/** Limits count code points, so an emoji is one character and not two. */
export function characterCount(raw: string): number {
  return Array.from(cleanText(raw)).length;
}

/** The text, or as much of it as fits and an ellipsis. */
export function cutToLength(text: string, length: number): string {
  const characters = Array.from(text);
  return characters.length > length ? `${characters.slice(0, length).join('')}…` : text;
}

export function pasteRefusal(raw: string, rule?: TextRule): string | null {
  if (raw.length <= FIELD_CAPACITY) return null;
  const limit = rule ? ` The limit is ${numeral(rule.max)} characters.` : '';
  return `That paste is far too long, so it was not added.${limit}`;
}

export function acceptText(raw: string, rule: TextRule): string {
  const text = cleanText(raw);
  if (rule.blank && text === '') throw new Refusal(rule.blank);
  const length = characterCount(text);
  if (length > rule.max) {
    throw new Refusal(
      `${rule.tooLong} The limit is ${numeral(rule.max)} characters, and this has ${numeral(length)}.`,
    );
  }
  return text;
}
