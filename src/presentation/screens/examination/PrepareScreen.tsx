import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SECTIONS, type Section } from '@/content/examination';
import { NOT_THE_WHOLE } from '@/content/notes';

import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { layout } from '../../components/layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { useGate } from '../../hooks/useGate';
import { AnxiousLink } from './AnxiousLink';

function SectionRow({ section }: { section: Section }): ReactElement {
  const { navigate } = useNavigation();
  const gate = useGate(section);
  return (
    <Row
      label={section.title}
      detail={section.summary}
      {...gate.guard(() => navigate('Section', { id: section.id }))}
    />
  );
}

const rows = (isWanted: (section: Section) => boolean): ReactElement[] =>
  SECTIONS.filter(isWanted).map((section) => <SectionRow key={section.id} section={section} />);

export function PrepareScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { paywalled } = useGate();
  return (
    <Page
      overTabs
      title="Examination"
      intro="Ask God for light, then read slowly. Not every question will apply to you."
    >
      <View style={layout.wrap}>
        <Button
          label="What happens"
          kind="tinted"
          style={layout.grow}
          onPress={() => navigate('WhatHappens', {})}
        />
        <AnxiousLink style={layout.grow} />
      </View>
      <Group note={paywalled ? NOT_THE_WHOLE : null}>
        {rows((one) => one.isFree || !paywalled)}
      </Group>
      {paywalled && <Group>{rows((one) => !one.isFree)}</Group>}
    </Page>
  );
}
