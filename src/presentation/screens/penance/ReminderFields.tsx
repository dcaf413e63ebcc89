import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { selectToday } from '@/application/selectors';
import { isDaily, type Penance } from '@/domain/penance';
import type { PenanceForm } from '@/domain/penanceForm';
import { momentInForm, turnReminderOn, withClockTime } from '@/domain/reminderForm';
import { DAILY_PRESETS, momentOn, reminderPresets } from '@/domain/reminderTime';

import { Chips } from '../../components/Chips';
import { layout } from '../../components/layout';
import { Footnote, Problem } from '../../components/Notice';
import { Picker } from '../../components/picker/Picker';
import { SwitchRow } from '../../components/Row';
import { InView } from '../../components/scroll/InView';
import { useApp, useAppState } from '../../hooks/useApp';
import type { DraftForm } from '../../hooks/useEditor';
import { useGate } from '../../hooks/useGate';
import { useScreenMemory } from '../../hooks/useScreenMemory';
import { useTask } from '../../hooks/useTask';
import { space } from '../../theme/scales';
import { NotificationsOff } from './NotificationsOff';
import { useReminderWords } from './useReminderWords';

interface Props {
  editor: DraftForm<PenanceForm>;
  stored?: Penance;
  /** The editor was opened to choose another time. */
  atReminder?: boolean;
}

function TimeFields({ editor: { form, update }, stored }: Props): ReactElement {
  const { reminders } = useApp();
  const inWords = useReminderWords();
  const now = useAppState((state) => state.now);
  const today = useAppState(selectToday);
  const daily = isDaily(form);
  const moment = momentInForm(form, stored, now);
  const setTime = (time: string): void => update({ newTime: withClockTime(moment, time, now) });

  const chips = daily
    ? DAILY_PRESETS.map(({ label, time }) => ({
        label,
        chosen: time === moment.time,
        onPress: () => setTime(time),
      }))
    : reminderPresets(now).map((preset) => ({
        label: preset.label,
        chosen: preset.moment.at === moment.at,
        onPress: () => update({ newTime: preset.moment }),
      }));

  return (
    <>
      <Chips label="When to remind" chips={chips} />
      <View style={layout.wrap}>
        {!daily && (
          <Picker
            label="Reminder day"
            mode="date"
            value={moment.day}
            earliest={today}
            onChange={(day) => update({ newTime: momentOn(day, moment.time) })}
          />
        )}
        <Picker label="Reminder time" mode="time" value={moment.time} onChange={setTime} />
      </View>
      <Footnote>
        {moment.at > now
          ? `${inWords(moment, daily)}. It never shows your penance.`
          : 'Choose a time that is still ahead.'}
      </Footnote>
      {reminders.caveat && <Footnote>{reminders.caveat}</Footnote>}
    </>
  );
}

export function ReminderFields({ editor, stored, atReminder }: Props): ReactElement {
  const { reminders, clock } = useApp();
  const gate = useGate();
  const asking = useTask();
  const permitted = useAppState((state) => state.permission === 'granted');
  // An editor that merely opens with its reminder on stays at its top.
  const [isWanted, setWanted] = useState(!!atReminder);
  const on = editor.form.remind;
  const refusal = useAppState(({ submissions }) => {
    const submission = submissions[editor.slot.id];
    return typeof submission === 'object' && submission.field === 'reminder' && submission;
  });
  useEffect(() => {
    if (refusal) Keyboard.dismiss();
  }, [refusal]);

  function turnOn(): void {
    Keyboard.dismiss();
    setWanted(true);
    editor.update(turnReminderOn(stored, clock.now()));
    void asking.run(reminders.requestPermission);
  }

  // Someone who went from this switch to Unlock, and bought it, has asked for a reminder.
  const wentToUnlock = useScreenMemory<boolean>('wentToUnlock');
  const navigation = useNavigation();
  const onReturn = useEffectEvent(() => {
    if (wentToUnlock.get() && !gate.paywalled) turnOn();
    wentToUnlock.set(false);
  });
  useEffect(() => navigation.addListener('focus', () => onReturn()), [navigation]);

  function toggle(): void {
    if (on) return editor.update({ remind: false, newTime: null });
    wentToUnlock.set(gate.paywalled);
    gate.guard(turnOn).onPress();
  }

  return (
    <>
      <SwitchRow label="Remind me" on={on} paywalled={gate.paywalled && !on} onPress={toggle} />
      {on && (
        <InView active={isWanted} cue={refusal} style={styles.fields}>
          <Problem text={asking.problem} />
          {permitted || asking.busy ? (
            <TimeFields editor={editor} stored={stored} />
          ) : (
            <NotificationsOff />
          )}
        </InView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { padding: space.m, paddingTop: 0, gap: space.m } });
