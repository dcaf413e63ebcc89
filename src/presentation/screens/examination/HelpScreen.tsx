import type { ReactElement } from 'react';

import { FORGOTTEN_PENANCE, HELP } from '@/content/notes';

import { LinkCard, NoteCards } from '../../components/Card';
import { Page } from '../../components/Page';
import type { ScreenProps } from '../../navigation/routes';
import { useOpen } from '../../navigation/useOpen';

export function HelpScreen({ route }: ScreenProps<'Help'>): ReactElement {
  const open = useOpen();
  const aboutPenance = route.params.topic === 'penance';
  const notes = aboutPenance ? new Set([FORGOTTEN_PENANCE, ...HELP]) : HELP;
  return (
    <Page back title="Be at peace">
      {!aboutPenance && (
        <LinkCard
          icon="information-circle-outline"
          title="What happens"
          detail="A confession, step by step"
          onPress={() => open.screen('WhatHappens', {})}
        />
      )}
      <NoteCards notes={[...notes]} />
    </Page>
  );
}
