import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectToday } from '@/application/selectors';
import { isDay } from '@/domain/day';
import { isDaily, type Penance } from '@/domain/penance';
import type { PenanceForm } from '@/domain/penanceForm';
import { reminderMoment } from '@/domain/reminderPlan';
import { inOneHour, momentOn, reminderPresets } from '@/domain/reminderTime';

import { Chips } from '../../components/Chips';
import { layout } from '../../components/layout';
import { Footnote, Problem } from '../../components/Notice';
import { Picker } from '../../components/picker/Picker';
import { SwitchRow } from '../../components/Row';
import { useApp, useAppState } from '../../hooks/useApp';
import type { Editor } from '../../hooks/useEditor';
import { useGate } from '../../hooks/useGate';
import { useTask } from '../../hooks/useTask';
import { space } from '../../theme/scales';
import { NotificationsOff } from './NotificationsOff';
import { reminderInWords } from './reminderInWords';

interface Props {
  editor: Editor<PenanceForm>;
  stored?: Penance;
}

function TimeFields({ editor: { form, update }, stored }: Props): ReactElement {
  const { reminders, clock } = useApp();
  const now = useAppState((state) => state.now);
  const today = useAppState(selectToday);
  const moment = form.newTime ?? (stored && reminderMoment(stored, now)) ?? inOneHour(now);
  const dayHasPassed = isDay(moment.day) && moment.day < today;

  return (
    <>
      <Chips
        label="When to remind"
        chips={reminderPresets(now).map((preset) => ({
          label: preset.label,
          chosen: preset.moment.at === moment.at,
          onPress: () => update({ newTime: preset.moment }),
        }))}
      />
      <View style={layout.wrap}>
        <Picker
          label="Reminder day"
          mode="date"
          value={moment.day}
          earliest={today}
          onChange={(day) => update({ newTime: momentOn(day, moment.time) })}
        />
        <Picker
          label="Reminder time"
          mode="time"
          value={moment.time}
          onChange={(time) =>
            update({ newTime: momentOn(dayHasPassed ? today : moment.day, time) })
          }
        />
      </View>
      {moment.at > now && (
        <Footnote>
          {`${reminderInWords(moment, isDaily(form), today, clock.uses24Hours())}. It never shows your penance.`}
        </Footnote>
      )}
      {reminders.caveat && <Footnote>{reminders.caveat}</Footnote>}
    </>
  );
}

export function ReminderFields({ editor, stored }: Props): ReactElement {
  const { reminders, clock } = useApp();
  const gate = useGate();
  const asking = useTask();
  const permitted = useAppState((state) => state.permission === 'granted');
  const on = editor.form.remind;

  function toggle(): void {
    if (on) return editor.update({ remind: false, newTime: null });
    const now = clock.now();
    const stillAhead = !!stored && (reminderMoment(stored, now)?.at ?? now) > now;
    editor.update({ remind: true, newTime: stillAhead ? null : inOneHour(now) });
    void asking.run(reminders.requestPermission);
  }

  return (
    <>
      <SwitchRow
        label="Remind me"
        on={on}
        paywalled={gate.paywalled && !on}
        onPress={on ? toggle : gate.guard(toggle)}
      />
      {on && (
        <View style={styles.fields}>
          <Problem text={asking.problem} />
          {permitted || asking.busy ? (
            <TimeFields editor={editor} stored={stored} />
          ) : (
            <NotificationsOff
              announced
              detail="Your penance can still be saved without a reminder."
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { padding: space.m, paddingTop: 0, gap: space.m } });
