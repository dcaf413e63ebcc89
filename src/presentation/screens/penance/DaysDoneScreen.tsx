import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ChoicePage } from '../../components/form/ChoicePage';
import { useApp } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { DayCounter } from './DayCounter';

export function DaysDoneScreen({ route, navigation }: ScreenProps<'DaysDone'>): ReactElement {
  const { id, days, daysDone } = route.params;
  const { penance } = useApp();
  return (
    <ChoicePage
      title="Days done"
      intro="Count every day that you have done, with the app or without it."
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
