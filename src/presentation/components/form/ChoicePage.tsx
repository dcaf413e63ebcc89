import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTask } from '../../hooks/useTask';
import { Button } from '../Button';
import { layout } from '../layout';
import { Page, type TitleProps } from '../Page';

/** A form of one date or number. Nothing is typed, so it has no draft. */
export function ChoicePage(
  props: TitleProps & { onSave(): Promise<void>; children: ReactNode },
): ReactElement {
  const { goBack } = useNavigation();
  const task = useTask();
  const save = (): Promise<void> => task.run(() => props.onSave().then(goBack));
  const footer = (
    <View style={layout.wrap}>
      <Button label="Cancel" kind="tinted" style={layout.grow} onPress={goBack} />
      <Button label="Save" style={layout.grow} onPress={save} />
    </View>
  );
  return <Page {...props} problem={task.problem} footer={footer} />;
}
