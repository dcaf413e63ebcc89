import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { AnxiousLink } from '../examination/AnxiousLink';

const HOLD_MS = 600;
const LEAVE = 'Leave Confession Mode';
const ACTIONS = [{ name: 'leave', label: LEAVE }];

/** All at the foot, under the thumb. The hint opens above them, so that none of them moves. */
export function ModeControls({ onLeave }: { onLeave(): void }): ReactElement {
  const { navigate } = useNavigation();
  const [hinted, setHinted] = useState(false);

  function leave(): void {
    setHinted(false);
    onLeave();
  }

  return (
    <>
      {hinted && (
        <Notice announced icon="hand-left-outline" text="Press and hold">
          <Button label={LEAVE} kind="text" onPress={leave} />
        </Notice>
      )}
      <View style={layout.wrap}>
        <Button
          label="Act of Contrition"
          kind="tinted"
          style={layout.grow}
          onPress={() => navigate('ActOfContrition', { night: true })}
        />
        <Button
          label="Done"
          kind="tinted"
          style={layout.grow}
          accessibilityHint="Press and hold to leave"
          accessibilityActions={ACTIONS}
          onAccessibilityAction={leave}
          delayLongPress={HOLD_MS}
          onLongPress={leave}
          onPress={() => setHinted(true)}
        />
      </View>
      <AnxiousLink night />
    </>
  );
}
