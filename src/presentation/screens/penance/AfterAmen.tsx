import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Day } from '@/domain/day';
import { awaitsMark, type Penance } from '@/domain/penance';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { Problem } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import { usePenanceDay } from './usePenanceDay';

const THE_END = 'That was the last prayer';

/** Says that the penance is marked or, where there is more to it than prayers, asks. */
export function AfterAmen({ penance, day }: { penance: Penance; day: Day }): ReactElement {
  const { id, text } = penance;
  const { penance: actions } = useApp();
  const { goBack } = useNavigation();
  const task = useTask();
  const { doneFor } = usePenanceDay(penance);
  const asks = awaitsMark(penance, day);
  const outcome = asks ? `You also noted: ${text}` : doneFor(day);
  useAnnouncement(asks ? THE_END : outcome);

  const undo = (): Promise<void> => (asks ? actions.forgetAmen : actions.undoMark)(id, day);
  const footer = (
    <>
      <Problem text={task.problem} />
      <View style={layout.wrap}>
        <Button label="Undo" kind="tinted" style={layout.grow} onPress={() => task.run(undo)} />
        <Button
          label="Close"
          kind={asks ? 'tinted' : 'filled'}
          style={layout.grow}
          onPress={goBack}
        />
      </View>
    </>
  );

  return (
    <Page back title="Amen" footer={footer}>
      <EmptyState icon="leaf-outline" headline={THE_END} text={outcome}>
        {asks && (
          <>
            <Button label="Prayers done, keep the rest" onPress={goBack} />
            <Button
              label="Mark done"
              kind="tinted"
              onPress={() => task.run(() => actions.mark(id, day).then(goBack))}
            />
          </>
        )}
      </EmptyState>
    </Page>
  );
}
