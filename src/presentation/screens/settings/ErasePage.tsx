import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CONFIRMATION_WORD } from '@/domain/erasure';

import { Button } from '../../components/Button';
import { FieldsPage } from '../../components/form/FieldsPage';
import { layout } from '../../components/layout';
import { Problem } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useTask } from '../../hooks/useTask';

interface Props {
  unlockNote: string;
  onErase(confirmation: string): Promise<void>;
  onCancel(): void;
}

/** The typed confirmation, for Delete everything and for a database that will not open. */
export function ErasePage({ unlockNote, onErase, onCancel }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState<string | null>(null);
  const task = useTask();

  function confirm(): void {
    setTried(typed);
    void task.run(() => onErase(typed));
  }

  const footer = (
    <>
      <Problem text={typed === tried ? task.problem : null} />
      <View style={layout.wrap}>
        <Button label="Cancel" kind="tinted" style={layout.grow} onPress={onCancel} />
        <Button
          label="Delete everything"
          kind="danger"
          style={layout.grow}
          waiting={task.busy}
          onPress={confirm}
        />
      </View>
    </>
  );

  return (
    <FieldsPage title="Delete everything" footer={footer}>
      <Text>
        This erases your list, penances, journal, dates, drafts, reminders and settings from this
        device. It also turns the app lock off. It cannot be undone.
      </Text>
      <Text tone="dim">{unlockNote}</Text>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        value={typed}
        onChange={setTyped}
      />
    </FieldsPage>
  );
}
