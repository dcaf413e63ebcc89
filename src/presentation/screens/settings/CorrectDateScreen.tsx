import type { ReactElement } from 'react';

import { selectHistoryOn, selectLastConfession } from '@/application/selectors';

import { ChoicePage } from '../../components/form/ChoicePage';
import { Footnote } from '../../components/Notice';
import { DateField } from '../../components/picker/DateField';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import type { ScreenProps } from '../../navigation/routes';

export function CorrectDateScreen({ route, navigation }: ScreenProps<'CorrectDate'>): ReactElement {
  const { history } = useApp();
  const dates = useDateWords();
  const { day } = route.params;
  const last = useAppState(selectLastConfession) ?? day;
  const before = useAppState(
    (state) => selectHistoryOn(state) && state.recentDates.find((other) => other < last),
  );
  return (
    <ChoicePage
      title="Correct the date"
      intro="When was your last confession? This leaves your list as it is. For a new one, use “I went to confession” on Home."
      onSave={() => history.correctLastConfession(day)}
    >
      <DateField value={day} onChange={(picked) => navigation.setParams({ day: picked })} />
      {before && !!day && day <= before && (
        <Footnote>{`History also holds ${dates.inFull(before)}, so ${day === before ? 'the two will become one confession' : 'Home will count from that'}.`}</Footnote>
      )}
    </ChoicePage>
  );
}
