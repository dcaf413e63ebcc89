import type { ReactElement } from 'react';

import { ACT_OF_CONTRITION } from '@/content/prayers';

import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';

/** Confession Mode stays mounted underneath, and keeps the screen awake. */
export function ActOfContritionScreen(props: ScreenProps<'ActOfContrition'>): ReactElement {
  return (
    <Page
      title="Act of Contrition"
      intro="Your own words are fine too."
      footer={
        <Button label="Back" kind="tinted" icon="chevron-back" onPress={props.navigation.goBack} />
      }
    >
      <Text variant="large">{ACT_OF_CONTRITION}</Text>
    </Page>
  );
}
