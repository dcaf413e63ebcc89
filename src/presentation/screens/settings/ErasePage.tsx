import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CONFIRMATION_WORD } from '@/domain/erasure';

import { Button } from '../../components/Button';
import { FieldsPage } from '../../components/form/FieldsPage';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useApp } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';

const KEEPS_UNLOCK =
  'If you bought the unlock, you keep it. Should it be missing, Restore purchase in Settings brings it back.';

/** The typed confirmation, for Delete everything and for a database that will not open. */
export function ErasePage(props: { onErased(): unknown; onCancel(): void }): ReactElement {
  const { erase } = useApp();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState<string | null>(null);
  const task = useTask();
  const problem = typed === tried ? task.problem : null;

  function confirm(): void {
    setTried(typed);
    void task.run(() => erase.everything(typed).then(props.onErased));
  }

  const footer = (
    <View style={layout.wrap}>
      <Button label="Cancel" kind="tinted" style={layout.grow} onPress={props.onCancel} />
      <Button
        label="Delete everything"
        kind="danger"
        style={layout.grow}
        waiting={task.busy}
        onPress={confirm}
      />
    </View>
  );

  return (
    <FieldsPage title="Delete everything" problem={problem} footer={footer}>
      <Text>
        This erases your list, penances, journal, dates, drafts, reminders and settings from this
        device. It also turns the app lock off. It cannot be undone.
      </Text>
      <Text tone="dim">{KEEPS_UNLOCK}</Text>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        value={typed}
        onChange={setTyped}
      />
    </FieldsPage>
  );
}

export function EraseScreen({ navigation }: ScreenProps<'DeleteEverything'>): ReactElement {
  const goHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });
  return <ErasePage onErased={goHome} onCancel={navigation.goBack} />;
}
