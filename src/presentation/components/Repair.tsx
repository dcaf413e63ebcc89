import type { ReactElement } from 'react';

import { countWithNoun } from '@/domain/wording';

import { useApp, useAppState } from '../hooks/useApp';
import { useTask } from '../hooks/useTask';
import { Button } from './Button';
import { Notice, Problem } from './Notice';
import { useConfirm } from './sheet/useAsk';

const WARNING =
  'A repair erases what cannot be read, for good, and keeps the rest. The fault may pass, so you can restart the phone and look again first.';

/** Gives up no record without asking, and asks again if others have become unreadable meanwhile. */
export function RepairButton(): ReactElement {
  const { lifecycle, showToast } = useApp();
  const confirm = useConfirm();
  const task = useTask();

  const repair = (mayLose: string[]): Promise<void> =>
    task.run(async () => {
      const unreadable = await lifecycle.repair(mayLose);
      if (!unreadable) return showToast('Your notes have been repaired.');
      const records = countWithNoun(unreadable.length, 'record');
      const [title, action] = [`${records} cannot be read`, `Repair and erase ${records}`];
      confirm({ title, message: WARNING, action }, () => repair(unreadable));
    });

  return (
    <>
      <Problem text={task.problem} />
      <Button label="Repair" kind="text" waiting={task.busy} onPress={() => repair([])} />
    </>
  );
}

export function RepairNotice(): ReactElement | null {
  if (!useAppState((state) => state.metDamage)) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      text="The file that holds your notes may be damaged, which stops the app from saving. A repair keeps all that can be read, and asks before it erases anything."
    >
      <RepairButton />
    </Notice>
  );
}
