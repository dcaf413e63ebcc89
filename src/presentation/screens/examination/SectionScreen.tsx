import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SECTIONS } from '@/content/examination';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useGate } from '../../hooks/useGate';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/scales';
import { AnxiousLink } from './AnxiousLink';

export function SectionScreen({ route, navigation }: ScreenProps<'Section'>): ReactElement {
  const section = SECTIONS.find(({ id }) => id === route.params.id);
  const { paywalled } = useGate(section);
  const prompts = section && !paywalled ? section.prompts : [];

  return (
    <Page back title={section?.title ?? 'Examination'} intro="Tap a question to reflect on it.">
      {prompts.map(({ id, text, reflection }) => {
        const open = id === route.params.openPrompt;
        return (
          <Card key={id}>
            <Touchable
              aria-label={text}
              aria-expanded={open}
              style={[layout.row, styles.toTheEdges]}
              onPress={() => navigation.setParams({ openPrompt: open ? undefined : id })}
            >
              <Text style={layout.fill}>{text}</Text>
              <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="dim" size={18} />
            </Touchable>
            {open && (
              <>
                <Text tone="dim">{reflection}</Text>
                <Button
                  label="Add to my list"
                  kind="tinted"
                  icon="add"
                  onPress={() => navigation.navigate('ItemEditor', { promptId: id })}
                />
              </>
            )}
          </Card>
        );
      })}
      <AnxiousLink />
    </Page>
  );
}

const styles = StyleSheet.create({ toTheEdges: { margin: -space.l, padding: space.l } });
