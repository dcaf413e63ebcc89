import { useState, type ReactElement } from 'react';

import type { StorageFault } from '@/application/ports/storage';

import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { RepairButton } from '../../components/Repair';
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
    'The device has no room left, which does no harm to your notes. Free some space, then try again.',
  ],
  damaged: [
    'Your notes are damaged',
    'The file that holds them cannot be read. It has not been changed. If trying again does not help, a repair keeps all that can be read.',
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
  const stop = (): void => setErasing(false);

  if (erasing) return <ErasePage onErased={() => lifecycle.open().then(stop)} onCancel={stop} />;
  return (
    <Page
      title={title}
      footer={
        <>
          <Button label="Try again" waiting={task.busy} onPress={() => task.run(lifecycle.open)} />
          {fault === 'damaged' && <RepairButton />}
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
