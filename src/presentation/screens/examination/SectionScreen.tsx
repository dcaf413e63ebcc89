import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SECTIONS, type Prompt, type Section } from '@/content/examination';
import { NOT_THE_WHOLE } from '@/content/notes';

import { Button } from '../../components/Button';
import { Card, LinkCard, NoteCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { InView } from '../../components/scroll/InView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useGate } from '../../hooks/useGate';
import type { ScreenProps } from '../../navigation/routes';
import { useOpen } from '../../navigation/useOpen';
import { space } from '../../theme/scales';
import { AnxiousLink } from './AnxiousLink';

const ENOUGH =
  'You have looked honestly, and need not go through these questions again. Trust in God’s mercy.';

function PromptCard(props: { prompt: Prompt; isOpen: boolean; onToggle(): void }): ReactElement {
  const { prompt, isOpen, onToggle } = props;
  const open = useOpen();
  return (
    <InView active={isOpen}>
      <Card>
        <Touchable
          aria-label={prompt.text}
          aria-expanded={isOpen}
          style={[layout.row, styles.toTheEdges]}
          onPress={onToggle}
        >
          <Text style={layout.fill}>{prompt.text}</Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="dim" size={18} />
        </Touchable>
        {isOpen && (
          <>
            <Text tone="dim">{prompt.reflection}</Text>
            <Button
              label="Add to my list"
              kind="tinted"
              icon="add"
              onPress={() => open.editor('item', { promptId: prompt.id })}
            />
          </>
        )}
      </Card>
    </InView>
  );
}

function NextSection({ section }: { section: Section }): ReactElement {
  const open = useOpen();
  const gate = useGate(section);
  return (
    <>
      {gate.paywalled && <Footnote>{NOT_THE_WHOLE}</Footnote>}
      <LinkCard
        icon="compass-outline"
        title="Next section"
        detail={section.title}
        {...gate.guard(() => open.screen('Section', { id: section.id }, 'instead'))}
      />
    </>
  );
}

export function SectionScreen({ route, navigation }: ScreenProps<'Section'>): ReactElement {
  const { id, openPrompt } = route.params;
  const section = SECTIONS.find((candidate) => candidate.id === id);
  const next = section && SECTIONS[section.order + 1];
  const { paywalled } = useGate(section);
  const nextIsLocked = useGate(next).paywalled;
  const prompts = section && !paywalled ? section.prompts : [];

  return (
    <Page back title={section?.title ?? 'Examination'} intro="Tap a question to reflect on it.">
      {prompts.map((prompt) => (
        <PromptCard
          key={prompt.id}
          prompt={prompt}
          isOpen={prompt.id === openPrompt}
          onToggle={() =>
            navigation.setParams({ openPrompt: prompt.id === openPrompt ? undefined : prompt.id })
          }
        />
      ))}
      {next && <NextSection section={next} />}
      {(!next || nextIsLocked) && (
        <>
          <NoteCard title={next ? 'That is enough for now' : 'That is enough'} body={ENOUGH} />
          <Button
            label="Go to My List"
            onPress={() => navigation.popTo('Tabs', { screen: 'List' })}
          />
        </>
      )}
      <AnxiousLink />
    </Page>
  );
}

const styles = StyleSheet.create({ toTheEdges: { margin: -space.l, padding: space.l } });
