import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { layout } from './layout';
import { Problem } from './Notice';
import { Page, type PageProps } from './Page';

interface Props extends Omit<PageProps, 'footer'> {
  editor: { busy: boolean; problem: string | null };
  onSave(): void;
  /** What Save will do, where that needs saying. */
  consequence?: ReactNode;
}

export function FormPage({ editor, onSave, consequence, ...page }: Props): ReactElement {
  const navigation = useNavigation();
  const footer = (
    <>
      {editor.problem ? <Problem text={editor.problem} /> : consequence}
      <View style={layout.wrap}>
        <Button label="Cancel" kind="tinted" style={layout.grow} onPress={navigation.goBack} />
        <Button label="Save" aria-busy={editor.busy} style={layout.grow} onPress={onSave} />
      </View>
    </>
  );
  return <Page {...page} footer={footer} />;
}
