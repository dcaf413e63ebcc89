import type { DraftSlot } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';
import { acceptEstimate, type EstimateForm } from '@/domain/estimate';
import { RETENTIONS, type Retention } from '@/domain/retention';

import type { Context } from '../context';
import { selectToday } from '../selectors';
import { eraseExpiredItems } from './sweep';

export interface SettingsActions {
  finishOnboarding(): Promise<void>;
  setEstimate(slot: DraftSlot<'estimate'>, form: EstimateForm): Promise<void>;
  /** Saves the settings as they stand, which ends any doubt about them. */
  keep(): Promise<void>;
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

    keep: () => transact(({ saveSettings }) => saveSettings({})),

    setRetention: (retention) =>
      transact(async (transaction) => {
        requireAccess(transaction.state().entitlement, RETENTIONS[retention]);
        await transaction.saveSettings({ retention });
        await eraseExpiredItems(transaction);
      }),
  };
}
