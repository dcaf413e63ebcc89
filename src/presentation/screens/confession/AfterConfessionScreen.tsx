import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectLastConfession, selectToday } from '@/application/selectors';
import { isDay } from '@/domain/day';
import { countWithNoun } from '@/domain/wording';

import { FormPage } from '../../components/form/FormPage';
import { layout } from '../../components/layout';
import { Footnote } from '../../components/Notice';
import { Picker } from '../../components/picker/Picker';
import { useAsk } from '../../components/sheet/useAsk';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import type { ScreenProps } from '../../navigation/routes';
import { useOpen } from '../../navigation/useOpen';
import { space } from '../../theme/scales';
import { PenanceFields } from '../penance/PenanceFields';
import { CleanupChoice } from './CleanupChoice';
import { useConfessionEditor } from './useConfessionEditor';

export function AfterConfessionScreen({ route }: ScreenProps<'AfterConfession'>): ReactElement {
  const { confession, memory } = useApp();
  const ask = useAsk();
  const open = useOpen();
  const dates = useDateWords();
  const { editor, rows } = useConfessionEditor(route.params);
  const { day, cleanup } = editor.form;
  const today = useAppState(selectToday);
  const covered = rows.filter(({ stays }) => !stays).length;

  function record(corrects: boolean): void {
    const resumed = !!editor.draftDay;
    editor.finish((slot, form) => confession.record(slot, form, { resumed, corrects }));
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

  const items = countWithNoun(covered, 'item');
  const consequence =
    cleanup === 'delete' ? `Saving deletes ${items}.` : `Saving keeps ${items} as confessed.`;
  return (
    <FormPage
      title="After Confession"
      editor={editor}
      onSave={save}
      onSaved={() =>
        open.screen('Closing', { day: memory.getState().lastRecordedDay ?? day }, 'instead')
      }
      consequence={covered > 0 && <Footnote>{consequence}</Footnote>}
    >
      <View style={[layout.wrap, styles.date]}>
        <Text>Date of confession</Text>
        <Picker
          label="Date"
          mode="date"
          value={day}
          latest={today}
          onChange={(picked) => editor.update({ day: picked })}
        />
      </View>
      <CleanupChoice
        rows={rows}
        cleanup={cleanup}
        onChange={(chosen) => editor.update({ cleanup: chosen })}
        onChooseSome={() => open.screen('NextTime', route.params)}
      />
      <PenanceFields editor={editor} caption="Your penance (optional)" />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  date: { justifyContent: 'space-between', paddingLeft: space.xs },
});
