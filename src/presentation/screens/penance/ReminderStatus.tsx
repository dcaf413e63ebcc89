import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectPurchased } from '@/application/selectors';
import { isDaily, type Penance } from '@/domain/penance';
import { reminderMoment } from '@/domain/reminderPlan';

import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import { useReminderWords } from './useReminderWords';

const OFF = 'Notifications are off. This reminder cannot come until they are on.';
const GONE_BY =
  'The reminder’s time has gone by. For another, choose “Remind me again” in this card’s menu.';
const NOT_SET = 'The reminder could not be set. The app will try again when you next open it.';

export function ReminderStatus({ penance }: { penance: Penance }): ReactElement | null {
  const inWords = useReminderWords();
  const now = useAppState((state) => state.now);
  const purchased = useAppState(selectPurchased);
  const permitted = useAppState((state) => state.permission === 'granted');
  const failed = useAppState((state) => state.schedulingFailed);
  const moment = reminderMoment(penance, now);

  if (!moment || !purchased) return null;
  const obstacle = (!permitted && OFF) || (moment.at <= now && GONE_BY) || (failed && NOT_SET);
  return (
    <View style={layout.row}>
      <Icon name={obstacle ? 'notifications-off-outline' : 'notifications-outline'} size={18} />
      <Text variant="detail" style={layout.fill}>
        {obstacle || inWords(moment, isDaily(penance))}
      </Text>
    </View>
  );
}
