import { DAY } from '@/domain/day';

import type { Context } from '../context';
import { selectHasUnstoredTyping } from '../selectors';
import type { State } from '../state';

/** Never due: it is a note to the next start, whose first sync cancels it. */
const CARRIED_TAP_ID = 'carried-tap';

/** A phone's JavaScript engine stays in the time zone that it started in, until it is reloaded. */
export interface TimeZoneActions {
  /**
   * If the phone has changed zone, closes every screen and reloads. While any typing is not stored
   * the app stays in use, in the old zone.
   */
  follow(): void;
  /** Resolves to whether a reminder was tapped just before the last reload. */
  hasCarriedTap(): Promise<boolean>;
}

export function timeZoneActions(context: Context): TimeZoneActions {
  const { memory, withTimeout, storage, device, notifier, clock, showToast } = context;
  const hasUnstoredTyping = (): boolean => selectHasUnstoredTyping(memory.getState());
  /** What the app was showing, while its screens are closed for a reload. */
  let closedOver: State['status'] | null = null;
  let reloading = false;

  async function reload(): Promise<void> {
    if (memory.getState().reminderTapped) {
      // The system forgets a tap at a reload, but not what is scheduled.
      await Promise.allSettled([notifier.schedule(clock.now() + 365 * DAY, CARRIED_TAP_ID)]);
    }
    await device.reload();
  }

  async function reloadOrGoOn(status: State['status']): Promise<void> {
    reloading = true;
    // Closing waits its turn behind every write. Android's reload would leave the file open.
    await storage.close();
    try {
      if (!hasUnstoredTyping()) return await reload();
    } catch {
      showToast('The app could not follow the new time zone. It will try again.');
    }
    await Promise.allSettled([storage.open()]);
    reloading = false;
    closedOver = null;
    memory.setState({ status });
  }

  return {
    follow() {
      const { status, darkStage, phase } = memory.getState();
      // Nobody is put out of Confession Mode, or what follows it, for this.
      if (status !== 'opening' && !darkStage) {
        const zoneIsBehind = device.zoneHasChanged();
        memory.setState({ zoneIsBehind });
        if (!zoneIsBehind || hasUnstoredTyping()) return;
        closedOver = status;
        // Until it is ready again nothing is drawn, swept or scheduled.
        memory.setState({ status: 'opening' });
      }
      if (closedOver && !reloading && phase === 'active') void reloadOrGoOn(closedOver);
    },

    async hasCarriedTap() {
      // Without an answer the app opens on Home. The sync that follows reports the failure.
      const listed = await withTimeout(notifier.list()).catch(() => null);
      return !!listed?.pending.includes(CARRIED_TAP_ID);
    },
  };
}
