import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

import { dayOf } from '@/domain/day';
import type { Draft, DraftKind } from '@/domain/draft';

import { useApp } from '../hooks/useApp';
import { useTheme } from '../theme/useTheme';
import type { Routes } from './routes';

const EDITORS = {
  item: 'ItemEditor',
  entry: 'EntryEditor',
  penance: 'PenanceEditor',
  confession: 'AfterConfession',
  estimate: 'Estimate',
} as const satisfies Record<DraftKind, keyof Routes>;

/** Over the present screen, or in its place. */
type How = 'over' | 'instead';

type EditorOptions<K extends DraftKind> = Omit<
  Routes[(typeof EDITORS)[K]],
  'draftId' | 'draftDay' | 'openedOn'
>;

export interface Opener {
  screen<Name extends keyof Routes>(name: Name, params: Routes[Name], how?: How): void;
  /** Always on a fresh form. */
  editor<K extends DraftKind>(kind: K, options: EditorOptions<K>, how?: How): void;
  draft(draft: Omit<Draft, 'form'>, how?: How): void;
}

/** Opens screens, so that one opened from a dark one is dark too. */
export function useOpen(): Opener {
  const navigation = useNavigation();
  const { device, clock } = useApp();
  const { night } = useTheme();

  function open(name: string, params: object | undefined, how: How = 'over'): void {
    const go = how === 'over' ? CommonActions.navigate : StackActions.replace;
    navigation.dispatch(go(name, { ...params, night }));
  }

  const openEditor = (kind: DraftKind, params: object, how?: How): void =>
    open(EDITORS[kind], { openedOn: dayOf(clock.now()), ...params }, how);

  return {
    screen: open,
    editor: (kind, options, how) => openEditor(kind, { ...options, draftId: device.newId() }, how),
    draft: ({ kind, id, recordId, changedOn }, how) =>
      openEditor(kind, { draftId: id, recordId, draftDay: changedOn, origin: 'home' }, how),
  };
}
