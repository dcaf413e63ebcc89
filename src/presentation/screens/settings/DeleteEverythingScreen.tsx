import type { ReactElement } from 'react';

import { useApp } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { ErasePage } from './ErasePage';

export function DeleteEverythingScreen(props: ScreenProps<'DeleteEverything'>): ReactElement {
  const { navigation } = props;
  const { erase } = useApp();

  async function eraseAndGoHome(confirmation: string): Promise<void> {
    await erase.everything(confirmation);
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <ErasePage
      unlockNote="If you bought the unlock, you keep it."
      onErase={eraseAndGoHome}
      onCancel={navigation.goBack}
    />
  );
}
