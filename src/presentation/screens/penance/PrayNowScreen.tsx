import { useMemo, useState, type ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { PRAYERS } from '@/content/penancePrayers';
import { prayerIndexOn } from '@/domain/penance';
import { dayBeingPrayed } from '@/domain/penanceDay';
import { nameWithCount, prayerSteps } from '@/domain/prayers';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Frame } from '../../components/Frame';
import { layout } from '../../components/layout';
import { Problem } from '../../components/Notice';
import { Title } from '../../components/Page';
import { useScroller } from '../../components/scroll/useScroller';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp, useAppState } from '../../hooks/useApp';
import { useAwake } from '../../hooks/useAwake';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { Beads } from './Beads';

const THE_END = 'That was the last prayer';

export function PrayNowScreen({ route, navigation }: ScreenProps<'PrayNow'>): ReactElement {
  const { penance: actions, device, attempt } = useApp();
  const task = useTask();
  const scroller = useScroller('footer');
  const { id, begunOn } = route.params;
  const penance = useAppState((state) => state.penances.find((candidate) => candidate.id === id));
  const day = useAppState((state) => dayBeingPrayed(begunOn, state.now));
  const steps = useMemo(() => prayerSteps(PRAYERS, penance?.prayers ?? {}), [penance?.prayers]);
  // The next prayer does not wait for its place to be written, so a full disk stops nobody praying.
  const [reached, setReached] = useState<{ day: string; index: number } | null>(null);
  const index = reached?.day === day ? reached.index : penance ? prayerIndexOn(penance, day) : 0;
  const step = steps[index];
  const title = step && nameWithCount(step.name, step.bead, step.beads);
  useAwake();
  useAnnouncement(title ?? THE_END);

  const goTo = (next: number) => () => {
    setReached({ day, index: next });
    scroller.scrollTo(0);
    device.lightHaptic();
    void attempt(actions.goToPrayer(id, next, day));
  };

  async function markDone(): Promise<void> {
    await actions.mark(id, day);
    navigation.goBack();
  }

  const footer = (
    <>
      <Problem text={task.problem} />
      <View style={layout.wrap}>
        <Button
          label="Previous"
          kind="tinted"
          disabled={index === 0}
          style={layout.grow}
          onPress={goTo(index - 1)}
        />
        <Button label="Next" disabled={!step} style={layout.grow} onPress={goTo(index + 1)} />
      </View>
    </>
  );

  return (
    <Frame back footer={footer}>
      <ScrollView
        {...scroller.props}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[scroller.props.contentContainerStyle, layout.grow]}
      >
        {step && title ? (
          <Touchable
            role={undefined}
            accessible={false}
            tabIndex={-1}
            style={[layout.grow, layout.stack]}
            onPress={goTo(index + 1)}
          >
            <Title title={title} caption={step.within} />
            {step.beads > 1 && <Beads bead={step.bead} beads={step.beads} />}
            <Text variant="large">{step.text}</Text>
          </Touchable>
        ) : (
          <>
            <Title title="Amen" />
            <EmptyState
              icon="leaf-outline"
              headline={THE_END}
              text={penance?.text ? `You also noted: ${penance.text}` : 'Go in peace.'}
            >
              {!!penance?.text && (
                <Button label="Prayers done, keep the rest" onPress={navigation.goBack} />
              )}
              <Button
                label="Mark done"
                kind={penance?.text ? 'tinted' : 'filled'}
                onPress={() => task.run(markDone)}
              />
            </EmptyState>
          </>
        )}
      </ScrollView>
    </Frame>
  );
}
