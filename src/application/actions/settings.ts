import { requireAccess } from '@/domain/entitlement';
import { acceptEstimate, type EstimateForm } from '@/domain/estimate';
import { RETENTIONS, type Retention } from '@/domain/retention';

import type { Context } from '../context';
import { selectToday } from '../selectors';
import { eraseExpiredItems } from './sweep';

export interface SettingsActions {
  finishOnboarding(): Promise<void>;
  setEstimate(form: EstimateForm): Promise<void>;
  /** Clears the kept date or the estimate. There is never more than one of the two. */
  forgetLastConfession(): Promise<void>;
  setRetention(retention: Retention): Promise<void>;
  setHistoryEnabled(enabled: boolean): Promise<void>;
}

export function settingsActions({ transact }: Context): SettingsActions {
  return {
    finishOnboarding: () => transact(({ saveSettings }) => saveSettings({ onboardingDone: true })),

    setEstimate: (form) =>
      transact(async ({ state, saveSettings, eraseDraft }) => {
        const manualEstimate = acceptEstimate(form, selectToday(state()));
        await saveSettings({ manualEstimate, lastConfessionMarkedAt: null });
        await eraseDraft({ kind: 'estimate' });
      }),

    forgetLastConfession: () =>
      transact(({ saveSettings }) =>
        saveSettings({ manualEstimate: null, lastConfessionMarkedAt: null }),
      ),

    setRetention: (retention) =>
      transact(async (transaction) => {
        requireAccess(transaction.state().entitlement, RETENTIONS[retention]);
        await transaction.saveSettings({ retention });
        await eraseExpiredItems(transaction);
      }),

    setHistoryEnabled: (historyEnabled) =>
      transact(({ state, saveSettings }) => {
        if (historyEnabled) requireAccess(state().entitlement);
        return saveSettings({ historyEnabled });
      }),
  };
}
