import type { ReactElement } from 'react';

import { selectHasUnstoredTyping } from '@/application/selectors';

import { Button } from '../../components/Button';
import { DamagedDraftNotice } from '../../components/form/DraftNotices';
import { Notice } from '../../components/Notice';
import { RepairNotice } from '../../components/Repair';
import { useApp, useAppState } from '../../hooks/useApp';

/** What has gone wrong out of sight. Usually there is nothing. */
export function HomeNotices(): ReactElement {
  const { settings, attempt } = useApp();
  const hasDamagedDraft = useAppState((state) => state.hasDamagedDraft);
  const inDoubt = useAppState((state) => state.settings.inDoubt);
  const reloadWaits = useAppState((state) => state.zoneIsBehind && selectHasUnstoredTyping(state));
  return (
    <>
      <RepairNotice />
      {hasDamagedDraft && <DamagedDraftNotice />}
      {inDoubt && (
        <Notice
          icon="alert-circle-outline"
          text="Your settings could not be read, so the app uses careful ones, and erases nothing by itself. Please look them over in Settings."
        >
          <Button
            label="Keep these settings"
            kind="text"
            onPress={() => attempt(settings.keep())}
          />
        </Notice>
      )}
      {reloadWaits && (
        <Notice
          icon="time-outline"
          text="This phone is in a new time zone. The app follows once your latest typing is stored, so free some space or discard that draft. Until then, days and reminders go by the old zone."
        />
      )}
    </>
  );
}
