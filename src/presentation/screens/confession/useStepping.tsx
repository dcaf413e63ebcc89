import { memo, useEffect, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import type { ListRenderItem } from 'react-native';

import { selectListRows, selectModeIndex } from '@/application/selectors';
import type { ListRow } from '@/domain/list';

import { itemRowProps, MaskedRow } from '../../components/MaskedRow';
import type { RowListHandle } from '../../components/RowList';
import { useApp, useAppState } from '../../hooks/useApp';

const ModeRow = memo(function ModeRow(props: {
  row: ListRow;
  index: number;
  drawnIds: Set<string>;
}): ReactElement {
  const { row, index, drawnIds } = props;
  const progress = useAppState((state) => {
    const current = selectModeIndex(state);
    return index === current ? 'current' : index < current ? 'passed' : undefined;
  });
  useEffect(() => {
    drawnIds.add(row.id);
    return () => void drawnIds.delete(row.id);
  }, [drawnIds, row.id]);
  return <MaskedRow large screen="mode" progress={progress} {...itemRowProps(row, index)} />;
});

interface Stepping {
  listRef: Ref<RowListHandle>;
  renderItem: ListRenderItem<ListRow>;
  /** Reveals the row after the one last revealed, or after the last row the closing words. */
  next(): void;
}

/** The rows of Confession Mode, and the way through them with one thumb. */
export function useStepping(): Stepping {
  const { memory, reveal, confession, attempt } = useApp();
  const listRef = useRef<RowListHandle>(null);
  const [drawnIds] = useState(() => new Set<string>());
  const renderItem = useMemo<Stepping['renderItem']>(
    () =>
      function renderRow({ item, index }) {
        return <ModeRow row={item} index={index} drawnIds={drawnIds} />;
      },
    [drawnIds],
  );

  function next(): void {
    const state = memory.getState();
    const index = selectModeIndex(state) + 1;
    const row = selectListRows(state)[index];
    if (!row) {
      reveal.mask();
      return confession.reachClosingWords();
    }
    // A row brings itself into view, but after a long scroll it has to be drawn first.
    if (!drawnIds.has(row.id)) listRef.current?.scrollToRow(index);
    void attempt(reveal.toggle({ screen: 'mode', id: row.id }));
  }

  return { listRef, renderItem, next };
}
