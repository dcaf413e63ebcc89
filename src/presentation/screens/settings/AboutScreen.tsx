import type { ReactElement } from 'react';

import { ABOUT, DISCLAIMER, HELP, PRIVACY } from '@/content/notes';

import { NoteCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { useApp } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { device, attempt } = useApp();
  const { openPolicy } = device;
  return (
    <Page back title="About" intro="Private Confession Prep">
      <NoteCard {...DISCLAIMER} />
      <NoteCard {...PRIVACY} />
      <Group>
        <Row label="Privacy policy" onPress={() => navigation.navigate('PrivacyPolicy')} />
        {openPolicy && (
          <Row
            label="Privacy policy online"
            detail="Opens your browser"
            trailing={<Icon name="open-outline" tone="dim" size={18} />}
            onPress={() => attempt(openPolicy())}
          />
        )}
      </Group>
      {[...HELP, ...ABOUT].map((note) => (
        <NoteCard key={note.title} {...note} />
      ))}
    </Page>
  );
}
