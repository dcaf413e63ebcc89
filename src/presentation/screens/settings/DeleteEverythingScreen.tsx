import type { ReactElement } from 'react';

import { useApp } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { ErasePage } from './ErasePage';

export function DeleteEverythingScreen(props: ScreenProps<'DeleteEverything'>): ReactElement {
  const { navigation } = props;
  const { settings } = useApp();

  async function erase(confirmation: string): Promise<void> {
    await settings.deleteEverything(confirmation);
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <ErasePage
      unlockNote="If you bought the unlock, you keep it."
      onErase={erase}
      onCancel={navigation.goBack}
    />
  );
}
