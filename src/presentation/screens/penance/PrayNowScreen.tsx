import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { PRAYER_TEXTS } from '@/content/prayers';
import { NO_PRAYERS, PRAYER_NAMES, prayerSequence } from '@/domain/prayers';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Frame, useScrollProps } from '../../components/Frame';
import { layout } from '../../components/layout';
import { Problem } from '../../components/Notice';
import { Title } from '../../components/Page';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp, useAppState } from '../../hooks/useApp';
import { useAwake } from '../../hooks/useAwake';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';

export function PrayNowScreen({ route, navigation }: ScreenProps<'PrayNow'>): ReactElement {
  const { penance: actions } = useApp();
  const task = useTask();
  const { id } = route.params;
  const penance = useAppState((state) => state.penances.find((candidate) => candidate.id === id));
  const sequence = prayerSequence(penance?.prayers ?? NO_PRAYERS);
  // Marking resets the place, which must not show while the screen slides away.
  const place = route.params.finished ? sequence.length : (penance?.place ?? 0);
  const prayer = sequence[place];
  const count = `${place + 1} of ${sequence.length}`;
  const { contentContainerStyle, style } = useScrollProps();
  useAwake();
  useAnnouncement(prayer ? `${PRAYER_NAMES[prayer]}, ${count}` : 'That was the last prayer');

  const stepTo = (next: number) => () => task.run(() => actions.keepPlace(id, next));

  async function markDone(): Promise<void> {
    await actions.mark(id);
    navigation.setParams({ finished: true });
    navigation.goBack();
  }

  const footer = (
    <>
      <Problem text={task.problem} />
      <View style={layout.wrap}>
        <Button
          label="Previous"
          kind="tinted"
          disabled={place === 0}
          style={layout.grow}
          onPress={stepTo(place - 1)}
        />
        {prayer && <Button label="Next" style={layout.grow} onPress={stepTo(place + 1)} />}
      </View>
    </>
  );

  return (
    <Frame back footer={footer}>
      <ScrollView
        key={place}
        style={style}
        contentContainerStyle={[contentContainerStyle, layout.grow]}
      >
        {prayer ? (
          <Pressable
            accessible={false}
            style={[layout.grow, layout.stack]}
            onPress={stepTo(place + 1)}
          >
            <Title title={PRAYER_NAMES[prayer]} intro={count} />
            <Text variant="large">{PRAYER_TEXTS[prayer]}</Text>
          </Pressable>
        ) : (
          <>
            <Title title="Amen" />
            <EmptyState
              icon="leaf-outline"
              headline="That was the last prayer"
              text={penance?.text ? `You also noted: ${penance.text}` : 'Go in peace.'}
            >
              <Button label="Mark done" onPress={() => task.run(markDone)} />
            </EmptyState>
          </>
        )}
      </ScrollView>
    </Frame>
  );
}
