import { DAY } from '@/domain/day';

import type { Context } from '../context';
import { failureMessage } from '../failure';
import type { DraftActions } from './drafts';

/** Never due: it is a note to the next start, whose first sync cancels it. */
const CARRIED_TAP_ID = 'carried-tap';

/** A phone's JavaScript engine stays in the time zone that it started in, until it is reloaded. */
export interface TimeZoneActions {
  /** If the phone has changed zone, closes every screen, and reloads once all is stored. */
  follow(): void;
  /** Resolves to whether a reminder was tapped just before the last reload. */
  hasCarriedTap(): Promise<boolean>;
}

export function timeZoneActions(context: Context, drafts: DraftActions): TimeZoneActions {
  const { memory, patiently, storage, device, notifier, clock } = context;
  let closedForReload = false;
  let reloading = false;

  async function reload(): Promise<void> {
    drafts.retry();
    // A read waits its turn behind every write.
    await Promise.allSettled([storage.read(async () => {})]);
    const { draftProblems, reminderTapped } = memory.getState();
    if (Object.keys(draftProblems).length > 0) {
      return memory.setState({
        reloadProblem:
          'Your latest typing could not be stored, and closing the app would lose it. Free some space on this device, then come back.',
      });
    }
    if (reminderTapped) {
      // The system forgets a tap at a reload, but not what is scheduled.
      await Promise.allSettled([notifier.schedule(clock.now() + 365 * DAY, CARRIED_TAP_ID)]);
    }
    await device.reload();
  }

  return {
    follow() {
      if (!closedForReload) {
        const { status, darkStage } = memory.getState();
        // Nobody is put out of Confession Mode, or what follows it, for this.
        if (status === 'opening' || darkStage || !device.zoneHasChanged()) return;
        closedForReload = true;
        // Until it is ready again nothing is drawn, swept or scheduled.
        memory.setState({ status: 'opening' });
      }
      if (reloading || memory.getState().phase !== 'active') return;
      reloading = true;
      reload()
        .catch((error: unknown) => memory.setState({ reloadProblem: failureMessage(error) }))
        .finally(() => (reloading = false));
    },

    async hasCarriedTap() {
      // Without an answer the app opens on Home. The sync that follows reports the failure.
      const listed = await patiently(notifier.list()).catch(() => null);
      return !!listed?.pending.includes(CARRIED_TAP_ID);
    },
  };
}
