import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectLastConfession, selectToday } from '@/application/selectors';
import type { Cleanup } from '@/domain/confession';
import { isDay } from '@/domain/day';
import { countWithNoun } from '@/domain/wording';

import { FormPage } from '../../components/form/FormPage';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Picker } from '../../components/picker/Picker';
import { RepairNotice } from '../../components/Repair';
import { InView } from '../../components/scroll/InView';
import { useAsk } from '../../components/sheet/useAsk';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import type { ScreenProps } from '../../navigation/routes';
import { useOpen } from '../../navigation/useOpen';
import { size, space } from '../../theme/scales';
import { PenanceFields } from '../penance/PenanceFields';
import { CleanupChoice } from './CleanupChoice';
import { useConfessionEditor } from './useConfessionEditor';

function consequenceOf(cleanup: Cleanup, covered: number): string {
  if (covered === 0) return 'Saving leaves your list as it is.';
  const items = countWithNoun(covered, 'item');
  return cleanup === 'delete' ? `Saving deletes ${items}.` : `Saving keeps ${items} as confessed.`;
}

export function AfterConfessionScreen(props: ScreenProps<'AfterConfession'>): ReactElement {
  const { route, navigation } = props;
  const { confession, memory } = useApp();
  const ask = useAsk();
  const open = useOpen();
  const dates = useDateWords();
  const { editor, rows } = useConfessionEditor(route.params);
  const { day, cleanup } = editor.form;
  const today = useAppState(selectToday);
  const [tapsOnConsequence, setTaps] = useState(0);

  const record = (corrects: boolean): void =>
    editor.finish((slot, form) => confession.record(slot, form, corrects));

  /** Confession Mode, if it is underneath, goes with this screen. */
  function close(): void {
    const params = { day: memory.getState().lastRecordedDay ?? day, night: route.params.night };
    const routes = [...navigation.getState().routes.slice(0, 1), { name: 'Closing', params }];
    navigation.dispatch(CommonActions.reset({ index: 1, routes } as never));
  }

  function save(): void {
    const last = selectLastConfession(memory.getState());
    if (!last || !isDay(day) || day >= last) return record(false);
    ask({
      title: 'Does this correct the date?',
      message: `Your last confession is recorded as ${dates.inFull(last)}, which is later than ${dates.inFull(day)}.`,
      options: [
        { label: 'Yes, correct it', onChosen: () => record(true) },
        { label: 'No, this was an earlier one', onChosen: () => record(false) },
      ],
    });
  }

  const consequence = consequenceOf(cleanup, rows.filter(({ stays }) => !stays).length);
  const wayToTheChoice = rows.length > 0 && (
    <Touchable
      aria-label={consequence}
      accessibilityHint="Shows the choices for your list"
      style={[layout.row, styles.consequence]}
      onPress={() => setTaps(tapsOnConsequence + 1)}
    >
      <Text variant="footMinor" tone="primary" style={layout.fill}>
        {consequence}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );

  return (
    <FormPage
      title="After Confession"
      editor={editor}
      onSave={save}
      onSaved={close}
      consequence={wayToTheChoice}
    >
      <RepairNotice />
      <View style={[layout.row, styles.date]}>
        <Text variant="footMinor">Date</Text>
        <Picker
          label="Date"
          mode="date"
          value={day}
          latest={today}
          onChange={(picked) => editor.update({ day: picked })}
        />
      </View>
      <PenanceFields editor={editor} caption="Your penance (optional)" />
      <InView cue={tapsOnConsequence}>
        <CleanupChoice
          rows={rows}
          cleanup={cleanup}
          onChange={(chosen) => editor.update({ cleanup: chosen })}
          onChooseSome={() => open.screen('NextTime', route.params)}
        />
      </InView>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  date: { justifyContent: 'space-between', paddingLeft: space.xs },
  consequence: { minHeight: size.target, marginTop: -space.s, paddingHorizontal: space.xs },
});
