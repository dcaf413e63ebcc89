import type { ReactElement } from 'react';

import { ABOUT, DISCLAIMER, HELP, PRIVACY } from '@/content/notes';
import { PRIVACY_POLICY } from '@/content/privacyPolicy';

import LICENCES from '../../../../assets/licences.json';
import { NoteCards } from '../../components/Card';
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
      <NoteCards notes={[DISCLAIMER, PRIVACY]} />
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
        <Row label="Licences" onPress={() => navigation.navigate('Licences')} />
      </Group>
      <NoteCards notes={[...HELP, ...ABOUT]} />
    </Page>
  );
}

export const PrivacyPolicyScreen = (): ReactElement => (
  <Page back {...PRIVACY_POLICY}>
    <NoteCards notes={PRIVACY_POLICY.notes} />
  </Page>
);

export const LicencesScreen = (): ReactElement => (
  <Page back title="Licences" intro="This app is made with these fonts, icons and libraries.">
    <NoteCards notes={LICENCES} />
  </Page>
);
