import { MINUTE } from '@/domain/day';
import { Refusal } from '@/domain/refusal';

import type { Context } from '../context';
import type { Application } from '../createApp';
import type { Phase } from '../ports/device';
import { faultOf } from '../ports/storage';
import { selectLockOn } from '../selectors';
import { loadStored } from './loading';
import { sweep } from './sweep';
import { timeZoneActions } from './timeZone';

const BEYOND_REPAIR =
  'The repair did not work, and nothing has been changed. You can try again, or erase everything and start afresh.';

type Others = Pick<Application, 'drafts' | 'lock' | 'mode' | 'purchase' | 'reminders' | 'reveal'>;

export interface LifecycleActions {
  /** Returns the way to stop. */
  start(): () => void;
  open(): Promise<void>;
  /** Resolves to null once repaired, or to the records that it would first need leave to lose. */
  repair(mayLose: string[]): Promise<string[] | null>;
}

export function lifecycleActions(context: Context, others: Others): LifecycleActions {
  const { memory, storage, device, clock, attempt } = context;
  const { drafts, lock, mode, purchase, reminders, reveal } = others;
  const timeZone = timeZoneActions(context);
  let openedBefore = false;
  let wasAway = false;
  let nextTick: ReturnType<typeof setTimeout>;
  let behindHome: typeof nextTick;

  function tick(): void {
    clearTimeout(nextTick);
    const now = clock.now();
    memory.setState({ now });
    drafts.retry();
    timeZone.follow();
    if (memory.getState().phase === 'active') mode.renewPlace();
    nextTick = setTimeout(tick, MINUTE - (now % MINUTE));
  }

  /** Only in front: before that, Android may have no window to protect. */
  async function shield(): Promise<void> {
    if (memory.getState().phase === 'active') await attempt(device.shieldScreen());
  }

  function catchUp(): void {
    void attempt(lock.promptOnce());
    void attempt(lock.checkDevice());
    void attempt(purchase.resume());
    void reminders.sync();
  }

  async function open(): Promise<void> {
    const shielded = shield();
    const fault = await loadStored(context);
    if (memory.getState().settings.inDoubt) await attempt(lock.checkDevice());
    const state = memory.getState();
    // Whoever has passed the lock is not asked again after Try again or a repair.
    const admitted = openedBefore && state.deviceHasLock && !state.locked;
    openedBefore = true;
    memory.setState({ now: clock.now(), locked: selectLockOn(state) && !admitted });
    if (!fault) await Promise.all([shielded, mode.resume()]);
    memory.setState({ status: fault ?? 'ready' });
    if (fault) return attempt(lock.promptOnce());
    // Home is drawn first. The early check lets it offer Repair before anything is typed.
    behindHome = setTimeout(() => {
      catchUp();
      void attempt(sweep(context));
      void Promise.allSettled([storage.check()]);
    });
  }

  function onPhase(phase: Phase): void {
    if (phase !== 'active') reveal.mask();
    if (memory.getState().phase === 'active') mode.renewPlace();
    // One update, so that the cover never lifts a frame before the lock screen is up.
    memory.setState({ phase, locked: lock.trackPhase(phase) });
    void shield();
    drafts.retry();
    timeZone.follow();
    wasAway ||= phase === 'background';
    if (phase !== 'active' || memory.getState().status !== 'ready') return;
    tick();
    if (wasAway) void attempt(sweep(context));
    wasAway = false;
    catchUp();
  }

  function onReminderTap(): void {
    // First, or a screen would use up the tap and then go with the reload.
    timeZone.follow();
    memory.setState({ reminderTapped: true });
  }

  return {
    open,

    async repair(mayLose) {
      const unreadable = await storage.repair(mayLose).catch((error: unknown) => {
        throw faultOf(error) === 'full' ? error : new Refusal(BEYOND_REPAIR);
      });
      if (unreadable) return unreadable;
      // The screens are closed meanwhile, so each reads its rows again.
      memory.setState({ status: 'opening', revealed: null });
      await open();
      drafts.retry();
      return null;
    },

    start() {
      storage.onDamage(() => memory.setState({ metDamage: true }));
      void open();
      tick();
      void timeZone.hasCarriedTap().then((tapped) => tapped && onReminderTap());
      const stops = [
        device.onPhase(onPhase),
        context.billing.listen(purchase.saveReceipt),
        context.notifier.listen({
          onTap: onReminderTap,
          wantsSilence: () => memory.getState().darkStage === 'mode',
        }),
      ];
      return () => {
        stops.forEach((stop) => stop());
        [nextTick, behindHome].forEach(clearTimeout);
        void attempt(storage.close());
      };
    },
  };
}
