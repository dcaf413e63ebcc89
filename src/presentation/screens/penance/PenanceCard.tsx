import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { selectToday } from '@/application/selectors';
import { awaitsMark, isDaily, isOpen, type Penance } from '@/domain/penance';
import { hasPrayers, prayersInWords } from '@/domain/prayers';

import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useConfirmDelete } from '../../components/sheet/useAsk';
import { Text } from '../../components/Text';
import { onDay } from '../../format';
import { useApp, useAppState } from '../../hooks/useApp';
import { ReminderStatus } from './ReminderStatus';

function Actions({ penance }: { penance: Penance }): ReactElement {
  const { penance: actions, attempt } = useApp();
  const { navigate } = useNavigation();
  const today = useAppState(selectToday);
  const { id, prayers } = penance;
  const awaiting = awaitsMark(penance, today);
  // Only a mark made since the card appeared is news to announce.
  const [appearedAwaiting] = useState(awaiting);

  if (!awaiting) {
    const text = isOpen(penance)
      ? 'Done for today.'
      : 'Done. It will be erased when you next open the app.';
    return (
      <Notice announced={appearedAwaiting} icon="checkmark-circle" text={text}>
        <Button label="Undo" kind="text" onPress={() => attempt(actions.undoMark(id))} />
      </Notice>
    );
  }
  return (
    <View style={layout.wrap}>
      {hasPrayers(prayers) && (
        <Button label="Pray now" style={layout.grow} onPress={() => navigate('PrayNow', { id })} />
      )}
      <Button
        label="Mark done"
        kind="tinted"
        style={layout.grow}
        onPress={() => attempt(actions.mark(id))}
      />
    </View>
  );
}

export const PenanceCard = memo(function PenanceCard(props: { penance: Penance }): ReactElement {
  const { penance } = props;
  const { id, text, prayers, days, marks } = penance;
  const { penance: actions, attempt } = useApp();
  const { navigate } = useNavigation();
  const confirm = useConfirmDelete();
  const today = useAppState(selectToday);

  async function remove(): Promise<void> {
    if (await confirm('penance')) await attempt(actions.remove(id));
  }

  return (
    <Card>
      <View style={layout.tight}>
        <View style={layout.wrap}>
          <Text variant="note" tone="dim" style={layout.fill}>
            {`Given ${onDay(penance.assignedOn, today)}`}
          </Text>
          {isOpen(penance) && (
            <IconButton
              bare
              label="Edit penance"
              icon="create-outline"
              onPress={() => navigate('PenanceEditor', { recordId: id })}
            />
          )}
          <IconButton bare label="Delete penance" icon="trash-outline" onPress={remove} />
        </View>
        {hasPrayers(prayers) && <Text variant="heading">{prayersInWords(prayers)}</Text>}
        {text !== '' && <Text variant={hasPrayers(prayers) ? 'body' : 'heading'}>{text}</Text>}
        {isDaily(penance) && (
          <Text variant="detail" tone="dim">
            {`Each day for ${days} days${marks > 0 ? `, ${marks} done` : ''}`}
          </Text>
        )}
      </View>
      {isOpen(penance) && penance.reminder && <ReminderStatus penance={penance} />}
      <Actions penance={penance} />
    </Card>
  );
});
