import { useNavigation } from '@react-navigation/native';

import { allows, type Gated } from '@/domain/entitlement';

import { useAppState } from './useApp';

export interface Gate {
  paywalled: boolean;
  /** Gives a press handler that does the thing, or opens Unlock in its place. */
  guard(proceed: () => void): () => void;
}

export function useGate(feature?: Gated): Gate {
  const navigation = useNavigation();
  const paywalled = useAppState((state) => !allows(state.entitlement, feature));
  return {
    paywalled,
    guard: (proceed) => (paywalled ? () => navigation.navigate('Unlock') : proceed),
  };
}
