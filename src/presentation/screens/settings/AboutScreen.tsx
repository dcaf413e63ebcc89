import type { ReactElement } from 'react';

import { ABOUT, DISCLAIMER, HELP, PRIVACY } from '@/content/notes';

import { NoteCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import type { ScreenProps } from '../../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Page back title="About" intro="Private Confession Prep">
      <NoteCard {...DISCLAIMER} />
      <NoteCard {...PRIVACY} />
      <Group>
        <Row label="Privacy policy" onPress={() => navigation.navigate('PrivacyPolicy')} />
      </Group>
      {[...HELP, ...ABOUT].map((note) => (
        <NoteCard key={note.title} {...note} />
      ))}
    </Page>
  );
}
