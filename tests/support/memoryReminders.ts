import {
  REMINDER_BODY,
  type Permission,
  type ReminderListener,
  type Reminders,
} from '@/application/ports/reminders';
import type { Instant } from '@/domain/day';
import { requireAhead } from '@/infrastructure/reminders/requireAhead';

/** The version for tests: a list in memory, and a permission that they set. */
export interface MemoryReminders extends Reminders {
  state: {
    permission: Permission;
    /** What the person will say when asked. */
    answer: Permission;
    pending: Map<string, { at: Instant; body: string }>;
    delivered: Map<string, { body: string }>;
  };
  deliverDue(): void;
  tap(): void;
}

export function createMemoryReminders(): MemoryReminders {
  const state: MemoryReminders['state'] = {
    permission: 'undecided',
    answer: 'granted',
    pending: new Map(),
    delivered: new Map(),
  };
  let listener: ReminderListener | null = null;

  return {
    state,
    caveat: null,
    openSettings: null,
    permission: async () => state.permission,

    async requestPermission() {
      if (state.permission === 'undecided') state.permission = state.answer;
      return state.permission;
    },

    async schedule(at, id) {
      if (state.permission !== 'granted') return null;
      requireAhead(at);
      state.pending.set(id, { at, body: REMINDER_BODY });
      return id;
    },

    async cancel(id) {
      state.pending.delete(id);
      state.delivered.delete(id);
    },

    list: async () => ({
      pending: [...state.pending.keys()],
      delivered: [...state.delivered.keys()],
    }),

    listen(next) {
      listener = next;
      return () => {
        listener = null;
      };
    },

    deliverDue() {
      for (const [id, { at, body }] of state.pending) {
        if (at > Date.now()) continue;
        state.pending.delete(id);
        if (!listener?.wantsSilence()) state.delivered.set(id, { body });
      }
    },

    tap: () => listener?.onTap(),
  };
}
