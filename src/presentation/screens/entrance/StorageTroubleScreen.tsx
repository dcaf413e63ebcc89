import { useState, type ReactElement } from 'react';

import type { StorageFault } from '@/application/ports/storage';

import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import { ErasePage } from '../settings/ErasePage';

const WORDS: Record<StorageFault, [title: string, text: string]> = {
  elsewhere: [
    'The app is open elsewhere',
    'It is already open in another tab or window. Use that one, or close it and try again here.',
  ],
  newer: [
    'This app needs an update',
    'Your notes were saved by a newer version. They have not been changed. Update the app to open them.',
  ],
  full: [
    'Storage is full',
    'The device has no room left. Your notes have not been changed. Free some space, then try again.',
  ],
  unknown: [
    'Your notes could not be opened',
    'They have not been changed. Try again, or restart the device first.',
  ],
};

export function StorageTroubleScreen({ fault }: { fault: StorageFault }): ReactElement {
  const { lifecycle } = useApp();
  const task = useTask();
  const [erasing, setErasing] = useState(false);
  const [title, text] = WORDS[fault];

  if (erasing) {
    return (
      <ErasePage
        unlockNote="If you bought the unlock, Restore purchase in Settings brings it back."
        onErase={lifecycle.eraseAndOpen}
        onCancel={() => setErasing(false)}
      />
    );
  }
  return (
    <Page
      title={title}
      footer={
        <>
          <Button label="Try again" waiting={task.busy} onPress={() => task.run(lifecycle.open)} />
          {fault !== 'elsewhere' && (
            <Button label="Erase and start again" kind="danger" onPress={() => setErasing(true)} />
          )}
        </>
      }
    >
      <Text tone="dim">{text}</Text>
    </Page>
  );
}
