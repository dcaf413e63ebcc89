import type { DraftSlot } from '@/domain/draft';
import { requireAccess } from '@/domain/entitlement';
import { acceptEstimate, estimateForm, type EstimateForm } from '@/domain/estimate';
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
        const today = selectToday(state());
        const manualEstimate = acceptEstimate(form, today);
        const shown = estimateForm(state().settings.manualEstimate, today);
        // Saved as it was shown, the estimate would lose the days that rounding hid.
        if (shown.value !== String(manualEstimate.value) || shown.unit !== form.unit) {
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
