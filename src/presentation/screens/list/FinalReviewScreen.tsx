import type { ReactElement } from 'react';
import { View } from 'react-native';

import { countWithNoun, numeral } from '@/domain/wording';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { MaskedRow } from '../../components/MaskedRow';
import { Footnote, Problem } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp, useAppState } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';

export function FinalReviewScreen({ route, navigation }: ScreenProps<'FinalReview'>): ReactElement {
  const { list } = useApp();
  const task = useTask();
  const items = useAppState((state) => state.active);
  const { step, removed } = route.params;
  const item = items[step];
  const place = item ? `Item ${numeral(step + 1)} of ${numeral(items.length)}` : 'Summary';
  useAnnouncement(place);

  const stepBack = step > 0 && (
    <Button
      label="Previous item"
      kind="text"
      onPress={() => navigation.setParams({ step: step - 1 })}
    />
  );

  if (item) {
    const others = removed.filter((id) => id !== item.id);
    const choose = (next: string[]) => () =>
      navigation.setParams({ step: step + 1, removed: next });
    const footer = (
      <>
        {stepBack}
        <View style={layout.wrap}>
          <Button
            label="Remove"
            kind="tinted"
            style={layout.grow}
            onPress={choose([...others, item.id])}
          />
          <Button label="Keep" style={layout.grow} onPress={choose(others)} />
        </View>
      </>
    );
    return (
      <Page back title="Final Review" intro={place} footer={footer}>
        <MaskedRow large place="review" id={item.id} name={`Item ${step + 1}`} />
        <Footnote>Nothing is removed until the end.</Footnote>
      </Page>
    );
  }

  const going = items.filter(({ id }) => removed.includes(id)).length;
  async function finish(): Promise<void> {
    await list.finishReview(removed);
    navigation.replace('ConfessionMode');
  }
  // Continue stands away from Keep and Remove, so that a tap too many applies nothing.
  return (
    <Page back title="Final Review" intro={place} footer={stepBack}>
      <Card>
        <Text variant="heading">{`${countWithNoun(items.length - going, 'item')} kept`}</Text>
        <Text tone="dim">
          {going === 0
            ? 'Nothing will be removed.'
            : `${countWithNoun(going, 'item')} will be deleted for good when you continue.`}
        </Text>
      </Card>
      <Problem text={task.problem} />
      <Button label="Continue to Confession Mode" onPress={() => task.run(finish)} />
    </Page>
  );
}
