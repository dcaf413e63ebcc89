import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { selectDaysSince, selectLastConfession, selectToday } from '@/application/selectors';
import type { Cleanup } from '@/domain/confession';
import { daysBetween, isDay } from '@/domain/day';
import { countWithNoun } from '@/domain/wording';

import { FormPage } from '../../components/form/FormPage';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Footnote } from '../../components/Notice';
import { DateField } from '../../components/picker/DateField';
import { InView } from '../../components/scroll/InView';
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
  const { confession, memory, attempt } = useApp();
  const open = useOpen();
  const dates = useDateWords();
  const { editor, rows } = useConfessionEditor(route.params);
  const { day, cleanup } = editor.form;
  const [choiceCue, setChoiceCue] = useState<object>();
  const last = useAppState(selectLastConfession);
  const since = useAppState(selectDaysSince);
  const today = useAppState(selectToday);
  useEffect(() => void attempt(confession.findUnreadable()), [attempt, confession]);

  /** Confession Mode, if it is underneath, goes with this screen. */
  function close(): void {
    const params = { day: memory.getState().lastRecordedDay ?? day, night: route.params.night };
    const routes = [...navigation.getState().routes.slice(0, 1), { name: 'Closing', params }];
    navigation.dispatch(CommonActions.reset({ index: 1, routes } as never));
  }

  const consequence = consequenceOf(cleanup, rows.filter((row) => !row.reasonToStay).length);
  const wayToTheChoice = rows.length > 0 && (
    <Touchable
      aria-label={consequence}
      accessibilityHint="Shows the choices for your list"
      style={[layout.row, styles.consequence]}
      onPress={() => setChoiceCue({})}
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
      onSave={() => editor.finish(confession.record)}
      onSaved={close}
      consequence={wayToTheChoice}
    >
      <DateField value={day} onChange={(picked) => editor.update({ day: picked })} />
      {last && isDay(day) && day < last && (
        <Footnote>{`Home goes on counting from ${dates.inFull(last)}. To correct that date, tap the number of days on Home.`}</Footnote>
      )}
      {!last && isDay(day) && since !== null && daysBetween(day, today) > since && (
        <Footnote>Home will count from this date, in place of your more recent estimate.</Footnote>
      )}
      <PenanceFields editor={editor} caption="Your penance (optional)" />
      <InView cue={choiceCue}>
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
  consequence: { minHeight: size.target, marginTop: -space.s, paddingHorizontal: space.xs },
});
