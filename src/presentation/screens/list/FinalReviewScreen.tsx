import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectListRows } from '@/application/selectors';
import { countWithNoun, numeral } from '@/domain/wording';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { MaskedRow } from '../../components/MaskedRow';
import { itemLooks } from '../../components/RowFace';
import { Footnote, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useConfirm } from '../../components/sheet/useAsk';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp, useAppState } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';

const CHOSEN = { keep: 'You chose to keep this one.', remove: 'You chose to remove this one.' };

export function FinalReviewScreen({ route, navigation }: ScreenProps<'FinalReview'>): ReactElement {
  const { list } = useApp();
  const task = useTask();
  const confirm = useConfirm();
  const rows = useAppState(selectListRows);
  const { step, choices } = route.params;
  const row = rows[step];
  const going = rows.filter(({ id }) => choices[id] === 'remove').map(({ id }) => id);
  const position = row ? `Item ${numeral(step + 1)} of ${numeral(rows.length)}` : 'Summary';
  useAnnouncement(position);

  usePreventRemove(Object.keys(choices).length > 0 && !task.busy, ({ data }) => {
    const message = 'Your choices will be forgotten, and nothing will be removed.';
    const question = { title: 'Leave the review?', message, action: 'Leave' };
    confirm({ ...question, kind: 'text' }, () => navigation.dispatch(data.action));
  });

  const stepBack = step > 0 && (
    <Button
      label="Previous item"
      kind="text"
      onPress={() => navigation.setParams({ step: Math.min(step, rows.length) - 1 })}
    />
  );

  if (row) {
    const chosen = choices[row.id];
    const choose = (choice: keyof typeof CHOSEN) => () =>
      navigation.setParams({ step: step + 1, choices: { ...choices, [row.id]: choice } });
    const footer = (
      <>
        {stepBack}
        <View style={layout.wrap}>
          <Button label="Remove" kind="tinted" style={layout.grow} onPress={choose('remove')} />
          <Button label="Keep" style={layout.grow} onPress={choose('keep')} />
        </View>
      </>
    );
    return (
      <Page back title="Final Review" intro={position} footer={footer}>
        <MaskedRow large screen="review" id={row.id} {...itemLooks(row, step)} />
        {chosen && <Notice icon="information-circle-outline" text={CHOSEN[chosen]} />}
        <Footnote>Nothing is removed until the end.</Footnote>
      </Page>
    );
  }

  async function finish(): Promise<void> {
    await list.finishReview(going);
    navigation.replace('ConfessionMode');
  }
  const footer = (
    <>
      {stepBack}
      <Button label="Continue to Confession Mode" onPress={() => task.run(finish)} />
    </>
  );
  return (
    <Page back title="Final Review" intro={position} problem={task.problem} footer={footer}>
      <Card>
        <Text variant="heading">{`${countWithNoun(rows.length - going.length, 'item')} kept`}</Text>
        <Text tone="dim">
          {going.length === 0
            ? 'Nothing will be removed.'
            : `${countWithNoun(going.length, 'item')} will be deleted for good when you continue.`}
        </Text>
      </Card>
    </Page>
  );
}
