import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectPurchased } from '@/application/selectors';
import { isDaily, type Penance } from '@/domain/penance';
import { reminderMoment } from '@/domain/reminderPlan';
import { reminderPresets } from '@/domain/reminderTime';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useAsk } from '../../components/sheet/useAsk';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { NotificationsOff } from './NotificationsOff';
import { useReminderWords } from './useReminderWords';

function RemindAgain({ penance }: { penance: Penance }): ReactElement {
  const { penance: actions, clock, attempt } = useApp();
  const open = useOpen();
  const ask = useAsk();

  function offer(): void {
    const presets = reminderPresets(clock.now()).map(({ label, moment }) => ({
      label,
      onChosen: () => attempt(actions.remindAgain(penance, moment)),
    }));
    const pick = (): void => open.editor('penance', { recordId: penance.id, atReminder: true });
    ask({ title: 'When?', options: [...presets, { label: 'Another time', onChosen: pick }] });
  }

  return (
    <Button label="Remind me again" kind="text" icon="notifications-outline" onPress={offer} />
  );
}

export function ReminderStatus({ penance }: { penance: Penance }): ReactElement | null {
  const inWords = useReminderWords();
  const now = useAppState((state) => state.now);
  const purchased = useAppState(selectPurchased);
  const permitted = useAppState((state) => state.permission === 'granted');
  const failed = useAppState((state) => state.schedulingFailed);
  const moment = reminderMoment(penance, now);

  if (!moment || !purchased) return null;
  if (!permitted) return <NotificationsOff detail="This reminder cannot come until they are on." />;
  if (moment.at <= now) return <RemindAgain penance={penance} />;
  if (failed) {
    const text = 'The reminder could not be set. The app will try again when you next open it.';
    return <Notice icon="notifications-off-outline" text={text} />;
  }
  return (
    <View style={layout.row}>
      <Icon name="notifications-outline" size={18} />
      <Text variant="detail" style={layout.fill}>
        {inWords(moment, isDaily(penance))}
      </Text>
    </View>
  );
}
