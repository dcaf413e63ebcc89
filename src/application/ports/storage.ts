import type { Day, Instant } from '@/domain/day';
import type { Draft } from '@/domain/draft';
import type { Entitlement } from '@/domain/entitlement';
import type { EntryForm, EntryStub } from '@/domain/journal';
import type { ActiveItem, ConfessedItem, ItemMarks, ItemWords, LastChange } from '@/domain/list';
import type { Penance } from '@/domain/penance';
import type { Choices, Settings } from '@/domain/settings';
import type { StoredPlace } from '@/domain/stepping';

/** `damaged` is SQLite's word on the file's structure. It says the same of a passing read error. */
export type StorageFault = 'full' | 'damaged' | 'newer' | 'elsewhere' | 'unknown';

/** Carries only the kind of fault: a driver's own message could quote what was being saved. */
export class StorageFailure extends Error {
  constructor(readonly fault: StorageFault) {
    super(`Storage failed: ${fault}`);
  }
}

export const faultOf = (error: unknown): StorageFault =>
  error instanceof StorageFailure ? error.fault : 'unknown';

export interface ItemTable {
  active(): Promise<ActiveItem[]>;
  confessed(): Promise<ConfessedItem[]>;
  find(id: string): Promise<ItemWords | null>;
  /** The active items whose words are damaged. */
  damagedIds(): Promise<string[]>;
  add(item: ActiveItem, words: ItemWords): Promise<void>;
  /** Resolves to whether the words were different. */
  rewrite(id: string, text: string, change: LastChange): Promise<boolean>;
  reposition(positions: Map<string, number>): Promise<void>;
  confess(ids: string[], now: Instant): Promise<void>;
  /** Makes a confessed item active again. */
  putBack(item: ActiveItem): Promise<unknown>;
  remove(ids: string[]): Promise<void>;
}

/** By the id of a row of the list, which may be an unfinished one. */
export interface ItemMarkTable {
  all(): Promise<Record<string, ItemMarks>>;
  save(id: string, marks: ItemMarks): Promise<void>;
  remove(ids: string[]): Promise<void>;
}

export interface PenanceTable {
  all(): Promise<Penance[]>;
  save(penance: Penance): Promise<void>;
  remove(ids: string[]): Promise<void>;
}

export interface JournalTable {
  newest(limit: number, offset: number): Promise<EntryStub[]>;
  find(id: string): Promise<EntryForm | null>;
  add(stub: EntryStub, form: EntryForm, now: Instant): Promise<void>;
  /** Resolves to whether it is still there. */
  rewrite(id: string, form: EntryForm, now: Instant): Promise<boolean>;
  remove(id: string): Promise<void>;
}

export interface HistoryTable {
  newest(limit: number, offset: number): Promise<Day[]>;
  countAfter(day: Day): Promise<number>;
  add(id: string, day: Day): Promise<void>;
  /** Resolves to whether it was there. */
  remove(day: Day): Promise<boolean>;
  clear(): Promise<void>;
}

export interface DraftTable {
  /** In the order that they were begun. */
  all(): Promise<{ readable: Draft[]; anyDamaged: boolean }>;
  save(draft: Draft): Promise<void>;
  /** Removes the drafts with these ids, and those that edit a record with one of them. */
  remove(ids: string[]): Promise<void>;
  removeDamaged(): Promise<void>;
}

export interface SingleRow<T> {
  get(): Promise<T>;
  save(value: T): Promise<void>;
}

export interface SettingsRow {
  get(): Promise<Settings>;
  /** Writes these alone, so that no guess takes the place of a choice that cannot be read. */
  change(choices: Partial<Choices>): Promise<void>;
}

export interface Tables {
  items: ItemTable;
  itemMarks: ItemMarkTable;
  penances: PenanceTable;
  journal: JournalTable;
  history: HistoryTable;
  drafts: DraftTable;
  settings: SettingsRow;
  entitlement: SingleRow<Entitlement>;
  modePlace: SingleRow<StoredPlace | null>;
}

/** Every call waits its turn in one queue. */
export interface Storage {
  open(): Promise<void>;
  close(): Promise<void>;
  /** The listener hears of each read or write that meets damage. */
  onDamage(listener: () => void): void;
  /**
   * Rewrites the file from the records that can be read, if all the others are among `mayLose`.
   * Otherwise it changes nothing, and resolves to keys for those that cannot.
   */
  repair(mayLose: string[]): Promise<string[] | null>;
  /**
   * Deletes everything but the entitlement, whether or not the database will open. `onErased` runs
   * before the next call's turn. A write that was asked for before then counts as erased with the
   * rest, unless it saves the entitlement alone.
   */
  erase(onErased: () => void): Promise<void>;
  read<T>(work: (tables: Tables) => Promise<T>): Promise<T>;
  /** Checks the whole file, as the first write otherwise would. Nothing is written until it passes. */
  check(): Promise<void>;
  /** One transaction. `onDurable` runs after the commit and before the next call's turn. */
  write<T>(work: (tables: Tables) => Promise<T>, onDurable: (result: T) => void): Promise<void>;
}
