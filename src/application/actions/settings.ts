import type { DraftSlot } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';
import { acceptEstimate, type EstimateForm } from '@/domain/estimate';
import { RETENTIONS, type Retention } from '@/domain/retention';

import type { Context, Transaction } from '../context';
import { selectLockOn, selectToday } from '../selectors';
import { eraseExpiredItems } from './sweep';

/** Stores the lock with the retention beside it. Any doubt that was left would hold the lock on. */
export function saveLock({ state, saveSettings }: Transaction, appLock: boolean): Promise<void> {
  return saveSettings({ appLock, retention: state().settings.retention });
}

export interface SettingsActions {
  finishOnboarding(): Promise<void>;
  setEstimate(slot: DraftSlot<'estimate'>, form: EstimateForm): Promise<void>;
  /** The person chooses the lock and the retention that Settings shows, which ends any doubt. */
  confirmAsShown(): Promise<void>;
  setRetention(retention: Retention): Promise<void>;
}

export function settingsActions({ transact }: Context): SettingsActions {
  return {
    finishOnboarding: () => transact(({ saveSettings }) => saveSettings({ onboardingDone: true })),

    setEstimate: (slot, form) =>
      transact(async ({ state, saveSettings, eraseDraft }) => {
        if (!form.untouched) {
          const manualEstimate = acceptEstimate(form, selectToday(state()));
          await saveSettings({ manualEstimate, lastConfessionMarkedAt: null });
        }
        await eraseDraft(slot.id);
      }),

    confirmAsShown: () =>
      transact((transaction) => saveLock(transaction, selectLockOn(transaction.state()))),

    setRetention: (retention) =>
      transact(async (transaction) => {
        requireAccess(transaction.state().entitlement, RETENTIONS[retention]);
        await transaction.saveSettings({ retention });
        await eraseExpiredItems(transaction);
      }),
  };
}
