import type { ReactElement } from 'react';

import { ABOUT, DISCLAIMER, HELP, PRIVACY } from '@/content/notes';

import { NoteCard } from '../../components/Card';
import { Page } from '../../components/Page';

export function AboutScreen(): ReactElement {
  return (
    <Page back title="About" intro="Private Confession Prep">
      {[DISCLAIMER, PRIVACY, ...HELP, ...ABOUT].map((note) => (
        <NoteCard key={note.title} {...note} />
      ))}
    </Page>
  );
}
