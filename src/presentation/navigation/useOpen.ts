import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

import { selectDraftOf } from '@/application/selectors';
import type { ConfessionOrigin } from '@/domain/confession';
import { THE_CONFESSION, type Draft, type DraftKind } from '@/domain/draft';

import { useAsk } from '../components/sheet/useAsk';
import { useApp } from '../hooks/useApp';
import { useDateWords } from '../hooks/useDateWords';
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

type EditorOptions<K extends DraftKind> = Omit<Routes[(typeof EDITORS)[K]], 'draftId' | 'draftDay'>;

export interface Opener {
  screen<Name extends keyof Routes>(name: Name, params: Routes[Name], how?: How): void;
  /** On a fresh form. If the record has a draft, it first asks what to do with that. */
  editor<K extends Exclude<DraftKind, 'confession'>>(kind: K, options: EditorOptions<K>): void;
  afterConfession(origin: ConfessionOrigin): void;
  draft(draft: Draft, how?: How): void;
}

/** Opens screens, so that one opened from a dark one is dark too. */
export function useOpen(): Opener {
  const navigation = useNavigation();
  const { device, memory, drafts, confession } = useApp();
  const ask = useAsk();
  const dates = useDateWords();
  const { night } = useTheme();

  function open(name: string, params: object | undefined, how: How = 'over'): void {
    const go = how === 'over' ? CommonActions.navigate : StackActions.replace;
    navigation.dispatch(go(name, { ...params, night }));
  }

  function resume(draft: Draft, how?: How, options?: object): void {
    const { kind, id: draftId, recordId, changedOn: draftDay } = draft;
    // A draft has its own note of the list. This is for the form that is left if it is discarded.
    const initialForm = kind === 'confession' ? confession.begin('home') : undefined;
    open(EDITORS[kind], { initialForm, ...options, draftId, recordId, draftDay }, how);
  }

  function editor(kind: DraftKind, options: Partial<Routes['AfterConfession']>): void {
    const afresh = (): void => open(EDITORS[kind], { ...options, draftId: device.newId() });
    const draft = options.recordId && selectDraftOf(memory.getState(), options.recordId);
    if (!draft) return afresh();
    const what = kind === 'confession' ? 'notes from After Confession' : 'changes to this';
    ask({
      title: 'Continue your draft?',
      message: `You have unsaved ${what}, from ${dates.inFull(draft.changedOn)}.`,
      options: [
        { label: 'Continue the draft', onChosen: () => resume(draft, 'over', options) },
        {
          label: 'Discard the draft',
          kind: 'danger',
          onChosen: () => drafts.discard(draft.id).then(afresh),
        },
      ],
    });
  }

  return {
    screen: open,
    editor,
    draft: resume,
    afterConfession: (origin) =>
      editor('confession', { recordId: THE_CONFESSION, initialForm: confession.begin(origin) }),
  };
}
