import type { ReactElement } from 'react';

import { FORGOTTEN_PENANCE, HELP } from '@/content/notes';

import { NoteCard } from '../../components/Card';
import { Page } from '../../components/Page';
import type { ScreenProps } from '../../navigation/routes';

export function HelpScreen({ route }: ScreenProps<'Help'>): ReactElement {
  const notes = route.params.topic === 'penance' ? new Set([FORGOTTEN_PENANCE, ...HELP]) : HELP;
  return (
    <Page back title="Be at peace">
      {Array.from(notes, (note) => (
        <NoteCard key={note.title} {...note} />
      ))}
    </Page>
  );
}
