import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { selectToday } from '@/application/selectors';
import { confessionForm } from '@/domain/confession';
import { isDay } from '@/domain/day';
import { writtenBy } from '@/domain/list';
import { isLeftBlank } from '@/domain/penanceForm';
import { countWithNoun } from '@/domain/wording';

import { FormPage } from '../../components/FormPage';
import { Caption } from '../../components/Group';
import { layout } from '../../components/layout';
import { Footnote } from '../../components/Notice';
import { Picker } from '../../components/picker/Picker';
import { useApp, useAppState } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';
import type { ScreenProps } from '../../navigation/routes';
import { PenanceFields } from '../penance/PenanceFields';
import { CleanupChoice } from './CleanupChoice';

export function AfterConfessionScreen(props: ScreenProps<'AfterConfession'>): ReactElement {
  const { route, navigation } = props;
  const { confession } = useApp();
  const editor = useEditor({ kind: 'confession' }, confessionForm(route.params.openedOn));
  const { day, cleanup } = editor.form;
  const today = useAppState(selectToday);
  const items = useAppState((state) => state.active);
  const covered = useMemo(() => (isDay(day) ? writtenBy(items, day).length : 0), [items, day]);

  function save(): void {
    const screen = isLeftBlank(editor.form) ? 'Home' : 'Penance';
    editor.finish(confession.record, () => navigation.popTo('Tabs', { screen }));
  }

  const verb = cleanup === 'delete' ? 'deletes' : 'keeps';
  return (
    <FormPage
      title="After Confession"
      editor={editor}
      onSave={save}
      consequence={
        covered > 0 && <Footnote>{`Saving ${verb} ${countWithNoun(covered, 'item')}.`}</Footnote>
      }
    >
      <Caption>Date of your confession</Caption>
      <View style={layout.wrap}>
        <Picker
          label="Date"
          mode="date"
          value={day}
          latest={today}
          onChange={(picked) => editor.update({ day: picked })}
        />
      </View>
      <PenanceFields editor={editor} caption="Your penance (optional)" />
      <CleanupChoice
        cleanup={cleanup}
        covered={covered}
        later={isDay(day) ? items.length - covered : 0}
        onChange={(chosen) => editor.update({ cleanup: chosen })}
      />
    </FormPage>
  );
}
