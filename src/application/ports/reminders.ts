import type { Instant } from '@/domain/day';

/** The only words that ever reach a lock screen. */
export const REMINDER_BODY = 'A gentle reminder from the app';

/** `undecided` is known never to have been asked. Android cannot tell, and says `denied`. */
export type Permission = 'granted' | 'denied' | 'undecided';

export interface ReminderListener {
  onTap(): void;
  /** Asked when a reminder arrives with the app in front. */
  wantsSilence(): boolean;
}

export interface Reminders {
  /** A limit of this version that people should know when they set a reminder. */
  caveat: string | null;
  permission(): Promise<Permission>;
  /** Shows the system's question if it still may, which on Android can be while `denied`. */
  requestPermission(): Promise<Permission>;
  /** Null where the system has no settings loaded that an app can open. */
  openSettings: (() => Promise<void>) | null;
  /**
   * Replaces any reminder of the same id. Resolves to the id, or to null without permission.
   * Rejects a time that has passed.
   */
  schedule(at: Instant, id: string): Promise<string | null>;
  /** Removes the reminder, whether it is pending or in the tray. */
  cancel(id: string): Promise<void>;
  list(): Promise<{ pending: string[]; delivered: string[] }>;
  /** Also reports the tap that started the app. Returns the way to stop listening. */
  listen(listener: ReminderListener): () => void;
}
