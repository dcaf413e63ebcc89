import type { ReactElement } from 'react';

import { DISCLAIMER, LOCK, PRIVACY } from '@/content/notes';

import { Button } from '../../components/Button';
import { NoteCard } from '../../components/Card';
import { Problem } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useApp } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';

export function WelcomeScreen(): ReactElement {
  const { settings } = useApp();
  const task = useTask();
  return (
    <Page
      caption="Private Confession Prep"
      title="Welcome"
      intro="A quiet place to get ready for confession, in your own words and your own time."
      footer={
        <>
          <Problem text={task.problem} />
          <Button label="Continue" onPress={() => task.run(settings.finishOnboarding)} />
        </>
      }
    >
      <NoteCard {...PRIVACY} />
      <NoteCard {...LOCK} />
      <NoteCard {...DISCLAIMER} />
    </Page>
  );
}
