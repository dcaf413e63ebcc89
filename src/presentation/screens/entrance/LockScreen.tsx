import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { useApp, useAppState } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';

export function LockScreen(): ReactElement {
  const { lock } = useApp();
  const task = useTask();
  const deviceHasLock = useAppState((state) => state.deviceHasLock);
  return (
    <Page
      title="Quiet Prep"
      problem={task.problem}
      footer={<Button label="Open" onPress={() => task.run(lock.authenticate)} />}
    >
      <EmptyState
        icon="lock-closed-outline"
        headline="The app is locked"
        text={
          deviceHasLock
            ? 'Open it with your face, fingerprint or passcode.'
            : 'This phone no longer has a passcode. Set one again in its settings, then come back. Nothing has been lost.'
        }
      />
    </Page>
  );
}
