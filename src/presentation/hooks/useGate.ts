import { useNavigation } from '@react-navigation/native';

import { allows, type Gated } from '@/domain/entitlement';

import { useAppState } from './useApp';

export interface Gate {
  paywalled: boolean;
  /** The props of a control that does the thing, or shows a padlock and opens Unlock. */
  guard(proceed: () => void): { paywalled: boolean; onPress(): void };
}

export function useGate(feature?: Gated): Gate {
  const navigation = useNavigation();
  const paywalled = useAppState((state) => !allows(state.entitlement, feature));
  const unlock = (): void => navigation.navigate('Unlock');
  return { paywalled, guard: (proceed) => ({ paywalled, onPress: paywalled ? unlock : proceed }) };
}
