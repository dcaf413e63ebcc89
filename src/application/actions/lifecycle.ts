import { MINUTE } from '@/domain/day';

import type { Context } from '../context';
import type { Phase } from '../ports/device';
import type { DraftActions } from './drafts';
import type { LockActions } from './lock';
import type { ModeActions } from './mode';
import { openingActions } from './opening';
import type { PurchaseActions } from './purchase';
import type { ReminderActions } from './reminders';
import type { RevealActions } from './reveal';
import { sweep } from './sweep';
import type { TimeZoneActions } from './timeZone';

interface Collaborators {
  drafts: DraftActions;
  lock: LockActions;
  mode: ModeActions;
  purchase: PurchaseActions;
  reminders: ReminderActions;
  reveal: RevealActions;
  timeZone: TimeZoneActions;
}

export interface LifecycleActions {
  /** Returns the way to stop. */
  start(): () => void;
  open(): Promise<void>;
  /** Resolves to null once repaired, or to the records that it would first need leave to lose. */
  repair(mayLose: string[]): Promise<string[] | null>;
}

export function lifecycleActions(
  context: Context,
  { drafts, lock, mode, purchase, reminders, reveal, timeZone }: Collaborators,
): LifecycleActions {
  const { memory, storage, device, clock, attempt } = context;
  const opening = openingActions(context, lock);
  let wasAway = false;
  let nextTick: ReturnType<typeof setTimeout>;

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
    const fault = await opening.load();
    memory.setState({ now: clock.now(), ...(fault && { status: fault }) });
    if (fault) return attempt(lock.promptOnce());
    await Promise.all([shielded, mode.resume(), attempt(sweep(context))]);
    memory.setState({ status: 'ready' });
    catchUp();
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
      const unreadable = await opening.repair(mayLose);
      if (unreadable) return unreadable;
      // The screens are closed meanwhile, so each reads its rows again.
      memory.setState({ status: 'opening', revealed: null });
      await open();
      return null;
    },

    start() {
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
        clearTimeout(nextTick);
        void attempt(storage.close());
      };
    },
  };
}
