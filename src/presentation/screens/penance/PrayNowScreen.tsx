import type { ReactElement } from 'react';

import { awaitsMark, dayToAskAbout, prayersAreDone, type Penance } from '@/domain/penance';
import { dayBeingPrayed } from '@/domain/penanceDay';
import { hasPrayers } from '@/domain/prayers';

import { Page } from '../../components/Page';
import { useAppState } from '../../hooks/useApp';
import { useAwake } from '../../hooks/useAwake';
import type { ScreenProps } from '../../navigation/routes';
import { AfterAmen } from './AfterAmen';
import { Prayers } from './Prayers';

function PrayNow({ penance, begunOn }: { penance: Penance; begunOn: string }): ReactElement {
  const day = useAppState(({ now }) => dayBeingPrayed(begunOn, now));
  useAwake();
  // The day can turn while the last prayer, or what follows Amen, is on screen.
  const endedDay = awaitsMark(penance, begunOn)
    ? dayToAskAbout(penance, day)
    : (penance.markedOn ?? day);
  const isOver = endedDay || prayersAreDone(penance, day) || !hasPrayers(penance.prayers);
  return isOver ? (
    <AfterAmen penance={penance} day={endedDay ?? day} />
  ) : (
    <Prayers key={day} penance={penance} day={day} />
  );
}

export function PrayNowScreen({ route }: ScreenProps<'PrayNow'>): ReactElement {
  const { id, begunOn } = route.params;
  const penance = useAppState((state) => state.penances.find((candidate) => candidate.id === id));
  if (penance) return <PrayNow penance={penance} begunOn={begunOn} />;
  return (
    <Page back title="Amen" intro="Your penance is complete. Thanks be to God.">
      {null}
    </Page>
  );
}
