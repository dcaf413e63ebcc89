import { Refusal } from './refusal';
import { numeral } from './wording';

export interface TextRule {
  /** How a message refers to the field, at the start of a sentence. */
  subject: string;
  max: number;
  required: boolean;
}

/** Past this many UTF-16 units a field turns the paste away, since laying it out would freeze. */
export const FIELD_CAPACITY = 20_000;

const INVISIBLE = /^[\s\u200b-\u200f\u2060]*$/;

/** NULs go because iOS's SQLite binding ends a string at the first one. */
export function cleanText(raw: string): string {
  return raw.replaceAll('\0', '').trim();
}

/** Limits count code points, so an emoji is one character and not two. */
export function characterCount(raw: string): number {
  return Array.from(cleanText(raw)).length;
}

export function pasteRefusal(raw: string, rule?: TextRule): string | null {
  if (raw.length <= FIELD_CAPACITY) return null;
  const limit = rule ? ` The limit is ${numeral(rule.max)} characters.` : '';
  return `That paste is far too long, so it was not added.${limit}`;
}

export function acceptText(raw: string, rule: TextRule): string {
  const text = cleanText(raw);
  if (rule.required && INVISIBLE.test(text)) {
    throw new Refusal(`${rule.subject} cannot be empty. Write a few words first.`);
  }
  const length = characterCount(text);
  if (length > rule.max) {
    throw new Refusal(
      `${rule.subject} is too long: the limit is ${numeral(rule.max)} characters, and this has ${numeral(length)}.`,
    );
  }
  return text;
}
