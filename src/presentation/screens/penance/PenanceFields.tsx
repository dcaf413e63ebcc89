import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isDaily, type Penance } from '@/domain/penance';
import { DAILY_RANGE, PENANCE_TEXT, type PenanceForm } from '@/domain/penanceForm';

import { Chips } from '../../components/Chips';
import { Group } from '../../components/Group';
import { SwitchRow } from '../../components/Row';
import { InView } from '../../components/scroll/InView';
import { TextField } from '../../components/TextField';
import type { DraftForm } from '../../hooks/useEditor';
import { useGate } from '../../hooks/useGate';
import { space } from '../../theme/scales';
import { DayCounter } from './DayCounter';
import { PrayerChoices } from './PrayerChoices';
import { ReminderFields } from './ReminderFields';

const USUAL_DAYS = 7;
/** A triduum, a week, a novena and a month. */
const COMMON_LENGTHS = [3, 7, 9, 30];

interface Props {
  editor: DraftForm<PenanceForm>;
  caption: string;
  stored?: Penance;
  /** Shows a free user the padlocked reminder. Nothing is for sale on After Confession. */
  offersUnlock?: boolean;
  atReminder?: boolean;
}

/** The one penance editor, shared by After Confession, adding and editing. */
export function PenanceFields(props: Props): ReactElement {
  const { editor, caption, stored, offersUnlock, atReminder } = props;
  const { form, update } = editor;
  const { paywalled } = useGate();
  const daily = isDaily(form);
  // An editor that merely opens on a daily penance stays at its top.
  const [turnedOnHere, setTurnedOnHere] = useState(false);
  const dailyDays = stored && isDaily(stored) ? stored.days : USUAL_DAYS;

  return (
    <>
      <PrayerChoices
        caption={caption}
        counts={form.prayers}
        onChange={(prayers) => update({ prayers })}
      />
      <TextField
        label="In your own words"
        height="short"
        rule={PENANCE_TEXT}
        value={form.text}
        onChange={(text) => update({ text })}
      />
      <Group>
        <SwitchRow
          label="Each day"
          on={daily}
          onPress={() => {
            setTurnedOnHere(true);
            update({ days: daily ? 1 : dailyDays });
          }}
        />
        {daily && (
          <InView active={turnedOnHere} style={styles.days}>
            <DayCounter
              count={form.days}
              {...DAILY_RANGE}
              inWords={(days) => `For ${days} days`}
              onChange={(days) => update({ days })}
            />
            <Chips
              label="Number of days"
              chips={COMMON_LENGTHS.map((days) => ({
                label: `${days} days`,
                chosen: days === form.days,
                onPress: () => update({ days }),
              }))}
            />
          </InView>
        )}
        {(offersUnlock || !paywalled || form.remind) && (
          <ReminderFields editor={editor} stored={stored} atReminder={atReminder} />
        )}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({ days: { padding: space.m, gap: space.m } });
