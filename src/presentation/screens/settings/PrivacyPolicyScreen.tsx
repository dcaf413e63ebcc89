import type { ReactElement } from 'react';

import { PRIVACY_POLICY } from '@/content/privacyPolicy';

import { NoteCard } from '../../components/Card';
import { Page } from '../../components/Page';

export function PrivacyPolicyScreen(): ReactElement {
  const { title, intro, notes } = PRIVACY_POLICY;
  return (
    <Page back title={title} intro={intro}>
      {notes.map((note) => (
        <NoteCard key={note.title} {...note} />
      ))}
    </Page>
  );
}
