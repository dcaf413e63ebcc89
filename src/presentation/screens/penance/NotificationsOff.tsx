import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';

const STILL_SAVED = 'Your penance can still be saved without a reminder.';

export function NotificationsOff(): ReactElement {
  const { reminders, attempt } = useApp();
  const { openSettings } = reminders;
  return (
    <Notice icon="notifications-off-outline" text="Notifications are off" announced>
      <Text variant="note">
        {openSettings ? STILL_SAVED : `${STILL_SAVED} Allow them in the browser’s site settings.`}
      </Text>
      {openSettings && (
        <Button label="Open settings" kind="text" onPress={() => attempt(openSettings())} />
      )}
    </Notice>
  );
}
