import type { ReactElement } from 'react';

import { DISCLAIMER, PRIVACY } from '@/content/notes';

import { Button } from '../../components/Button';
import { NoteCard } from '../../components/Card';
import { Page } from '../../components/Page';
import { RepairNotice } from '../../components/Repair';
import { useApp } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';

export function WelcomeScreen(): ReactElement {
  const { settings } = useApp();
  const task = useTask();
  return (
    <Page
      caption="Private Confession Prep"
      title="Welcome"
      intro="A quiet place to get ready for confession."
      problem={task.problem}
      footer={<Button label="Continue" onPress={() => task.run(settings.finishOnboarding)} />}
    >
      <RepairNotice />
      <NoteCard {...PRIVACY} />
      <NoteCard {...DISCLAIMER} />
    </Page>
  );
}
