import type { ReactElement } from 'react';

import { selectPenanceDay } from '@/application/selectors';
import { countIncludes } from '@/domain/penance';

import { Card } from '../../components/Card';
import { ChoicePage } from '../../components/form/ChoicePage';
import { useApp, useAppState } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { DayCounter } from './DayCounter';

export function DaysDoneScreen({ route, navigation }: ScreenProps<'DaysDone'>): ReactElement {
  const { id, days, daysDone } = route.params;
  const withToday = useAppState((state) =>
    state.penances.some((one) => one.id === id && countIncludes(one, selectPenanceDay(state))),
  );
  const today = withToday ? 'Include today.' : 'Leave out today, which you can still mark done.';
  const { penance } = useApp();
  return (
    <ChoicePage
      title="Days done"
      intro={`Count the days that you have done, with the app or without it. ${today}`}
      onSave={() => penance.setDaysDone(id, daysDone)}
    >
      <Card>
        <DayCounter
          count={daysDone}
          min={0}
          max={days}
          inWords={(count) => `${count} of ${days} days done`}
          onChange={(count) => navigation.setParams({ daysDone: count })}
        />
      </Card>
    </ChoicePage>
  );
}
