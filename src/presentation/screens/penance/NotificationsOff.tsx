import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';

export function NotificationsOff(props: { detail: string; announced?: boolean }): ReactElement {
  const { reminders, attempt } = useApp();
  const { openSettings } = reminders;
  return (
    <Notice
      icon="notifications-off-outline"
      text="Notifications are off"
      announced={props.announced}
    >
      <Text variant="note" tone="dim">
        {openSettings ? props.detail : `${props.detail} Allow them in the browser’s site settings.`}
      </Text>
      {openSettings && (
        <Button label="Open settings" kind="text" onPress={() => attempt(openSettings())} />
      )}
    </Notice>
  );
}
