import { useNavigation } from '@react-navigation/native';

import { allows, type Gated } from '@/domain/entitlement';

import { useAppState } from './useApp';

export interface Gate {
  locked: boolean;
  /** Gives a press handler that does the thing, or opens Unlock in its place. */
  guard(proceed: () => void): () => void;
}

export function useGate(feature?: Gated): Gate {
  const navigation = useNavigation();
  const locked = useAppState((state) => !allows(state.entitlement, feature));
  return { locked, guard: (proceed) => (locked ? () => navigation.navigate('Unlock') : proceed) };
}
