import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';

export function AnxiousLink({ night }: { night?: boolean }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Button label="Feeling anxious?" kind="text" onPress={() => navigate('Help', { night })} />
  );
}
