import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { selectHasUnstoredTyping } from '@/application/selectors';

import { Button } from '../../components/Button';
import { DamagedDraftNotice } from '../../components/form/DraftNotices';
import { Notice } from '../../components/Notice';
import { RepairNotice } from '../../components/Repair';
import { useAppState } from '../../hooks/useApp';

const IN_DOUBT =
  'Your settings could not be read. Until you check them, the app deletes nothing by itself.';

/** What has gone wrong out of sight. Usually there is nothing. */
export function HomeNotices(): ReactElement {
  const { navigate } = useNavigation();
  const hasDamagedDraft = useAppState((state) => state.hasDamagedDraft);
  const inDoubt = useAppState((state) => state.settings.inDoubt);
  const reloadWaits = useAppState((state) => state.zoneIsBehind && selectHasUnstoredTyping(state));
  return (
    <>
      <RepairNotice />
      {hasDamagedDraft && <DamagedDraftNotice />}
      {inDoubt && (
        <Notice icon="alert-circle-outline" text={IN_DOUBT}>
          <Button label="Check them in Settings" kind="text" onPress={() => navigate('Settings')} />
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
