import type { ReactElement } from 'react';

import type { Permission } from '@/application/ports/reminders';
import { selectLockOn } from '@/application/selectors';

import { Group } from '../../components/Group';
import { Problem } from '../../components/Notice';
import { Row, SwitchRow } from '../../components/Row';
import { useApp, useAppState } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';

const LOCK_NOTE =
  'Locks when the app starts, and after 2 minutes away. Anyone who knows this phone’s passcode can open it, and so can any face or finger enrolled on the phone.';
const NO_LOCK_NOTE =
  'The lock needs a phone with a passcode, face or fingerprint set up. A browser cannot use it.';

const PERMISSION_WORDS: Record<Permission, string> = {
  granted: 'Notifications are on',
  denied: 'Notifications are off',
  undecided: 'You are asked when you turn on a reminder',
};

/** The settings that depend on what the device allows. */
export function DeviceGroups(): ReactElement {
  const { lock, reminders, attempt } = useApp();
  const task = useTask();
  const lockOn = useAppState(selectLockOn);
  const deviceHasLock = useAppState((state) => state.deviceHasLock);
  const permission = useAppState((state) => state.permission);
  const openSettings = permission === 'undecided' ? null : reminders.openSettings;

  return (
    <>
      <Group caption="Privacy" note={deviceHasLock ? LOCK_NOTE : NO_LOCK_NOTE}>
        <SwitchRow
          label="App lock"
          on={lockOn}
          disabled={!deviceHasLock}
          onPress={() => task.run(() => lock.setEnabled(!lockOn))}
        />
      </Group>
      <Problem text={task.problem} />
      <Group caption="Reminders" note={reminders.caveat}>
        <Row
          label="Reminder permission"
          detail={PERMISSION_WORDS[permission]}
          onPress={openSettings && (() => attempt(openSettings()))}
        />
      </Group>
    </>
  );
}
