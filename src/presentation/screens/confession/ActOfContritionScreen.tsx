import type { ReactElement } from 'react';

import { ACT_OF_CONTRITION } from '@/content/confessionWords';

import { BackButton, Frame } from '../../components/Frame';
import { Pane } from '../../components/reading/Pane';
import { leadingButton, useReading } from '../../components/reading/useReading';
import type { ScreenProps } from '../../navigation/routes';
import { LargeButton } from './ModeControls';

/** Confession Mode stays mounted underneath, and keeps the screen awake. */
export function ActOfContritionScreen(props: ScreenProps<'ActOfContrition'>): ReactElement {
  const reading = useReading('actOfContrition');
  return (
    <Frame footer={<LargeButton {...leadingButton(reading, 'Back', props.navigation.goBack)} />}>
      <Pane
        reading={reading}
        leading={<BackButton />}
        title="Act of Contrition"
        before="Your own words are fine too."
        words={ACT_OF_CONTRITION}
        after="After the absolution, go back and hold Done."
      />
    </Frame>
  );
}
