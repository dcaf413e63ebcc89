import {
  REMINDER_BODY,
  type Permission,
  type ReminderListener,
  type Reminders,
} from '@/application/ports/reminders';
import { MINUTE, type Instant } from '@/domain/day';

import { requireAhead } from './requireAhead';

async function permission(): Promise<Permission> {
  // Safari on an iPhone has no Notification outside an installed page.
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

export function createDeviceReminders(): Reminders {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const shown = new Map<string, Notification>();
  let listener: ReminderListener | null = null;

  function deliver(id: string): void {
    timers.delete(id);
    if (listener?.wantsSilence()) return;
    const notification = new Notification('Quiet Prep', { body: REMINDER_BODY, tag: id });
    notification.onclick = () => {
      window.focus();
      listener?.onTap();
    };
    shown.set(id, notification);
  }

  /** Short steps, since one long timer overflows after 24 days and stands still during sleep. */
  function wait(at: Instant, id: string): void {
    const left = at - Date.now();
    if (left <= 0) return deliver(id);
    timers.set(
      id,
      setTimeout(() => wait(at, id), Math.min(left, MINUTE)),
    );
  }

  return {
    caveat: 'In a browser, a reminder works only while this page is open.',
    permission,
    openSettings: null,

    async requestPermission() {
      if ((await permission()) === 'undecided') await Notification.requestPermission();
      return permission();
    },

    async schedule(at, id) {
      if ((await permission()) !== 'granted') return null;
      requireAhead(at);
      clearTimeout(timers.get(id));
      wait(at, id);
      return id;
    },

    async cancel(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
      shown.get(id)?.close();
      shown.delete(id);
    },

    list: async () => ({ pending: [...timers.keys()], delivered: [...shown.keys()] }),

    listen(next) {
      listener = next;
      return () => {
        listener = null;
      };
    },
  };
}
