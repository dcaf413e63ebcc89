import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { selectToday } from '@/application/selectors';
import { PRAYERS } from '@/content/penancePrayers';
import { isDaily, isOpen, type Penance } from '@/domain/penance';
import { hasPrayers, prayersInWords } from '@/domain/prayers';

import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useConfirmDelete } from '../../components/sheet/useAsk';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { useOpen } from '../../navigation/useOpen';
import { PenanceProgress } from './PenanceProgress';
import { ReminderStatus } from './ReminderStatus';

const DAMAGED = 'This penance is damaged and cannot be read. You can delete it and write it again.';

function TopLine({ penance }: { penance: Penance }): ReactElement {
  const { id, assignedOn, damaged } = penance;
  const { penance: actions, attempt } = useApp();
  const open = useOpen();
  const dates = useDateWords();
  const confirm = useConfirmDelete();
  const today = useAppState(selectToday);

  async function remove(): Promise<void> {
    if (await confirm('Delete this penance?')) await attempt(actions.remove(id));
  }

  return (
    <View style={layout.wrap}>
      <Text variant="note" tone="dim" style={layout.fill}>
        {`Given ${dates.onPastDay(assignedOn, today)}`}
      </Text>
      {isOpen(penance) && !damaged && (
        <IconButton
          bare
          label="Edit penance"
          icon="create-outline"
          onPress={() => open.editor('penance', { recordId: id })}
        />
      )}
      <IconButton bare label="Delete penance" icon="trash-outline" onPress={remove} />
    </View>
  );
}

interface Props {
  penance: Penance;
  /** Without its date and the means to edit or delete it. */
  brief?: boolean;
}

export const PenanceCard = memo(function PenanceCard({ penance, brief }: Props): ReactElement {
  const { text, prayers, days, marks, damaged } = penance;
  return (
    <Card>
      <View style={layout.tight}>
        {!brief && <TopLine penance={penance} />}
        {hasPrayers(prayers) && <Text variant="heading">{prayersInWords(PRAYERS, prayers)}</Text>}
        {text !== '' && <Text>{text}</Text>}
        {isDaily(penance) && (
          <Text variant="detail" tone="dim">
            {marks.length > 0
              ? `Each day for ${days} days, ${marks.length} done`
              : `Each day for ${days} days`}
          </Text>
        )}
      </View>
      {isOpen(penance) && penance.reminder && <ReminderStatus penance={penance} />}
      {damaged ? (
        <Notice icon="alert-circle-outline" text={DAMAGED} />
      ) : (
        <PenanceProgress penance={penance} />
      )}
    </Card>
  );
});
