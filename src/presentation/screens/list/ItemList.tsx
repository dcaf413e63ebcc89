import { memo, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import ReorderableList, {
  useReorderableDrag,
  type ReorderableListRenderItemInfo,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { moved, type ListRow } from '@/domain/list';

import { LIST_PROPS } from '../../components/RowList';
import { ScrollerContext, useScroller } from '../../components/scroll/useScroller';
import { useApp } from '../../hooks/useApp';
import { ItemRow } from './ItemRow';
import { SwipeToDelete } from './SwipeToDelete';
import { useItemMenu } from './useItemMenu';

/** The share of the list, at either end, in which a drag scrolls it. A tenth is under a fingertip. */
const SCROLLING_EDGE = 0.15;

const GestureRow = memo(function GestureRow(props: { row: ListRow; index: number }): ReactElement {
  const { confirmDelete } = useItemMenu(props.row.id, '');
  const drag = useReorderableDrag();
  return (
    <SwipeToDelete onSwiped={confirmDelete}>
      <ItemRow {...props} onHold={drag} />
    </SwipeToDelete>
  );
});

function renderItem({ item, index }: ReorderableListRenderItemInfo<ListRow>): ReactElement {
  return <GestureRow row={item} index={index} />;
}

interface Props {
  rows: ListRow[];
  header: ComponentType;
  footer: ComponentType;
}

export function ItemList({ rows: stored, header, footer }: Props): ReactElement {
  const { list, attempt } = useApp();
  // A dropped row stays where it fell while the move is written, and goes back if that fails.
  const [dropped, setDropped] = useState<ListRow[] | null>(null);
  const rows = dropped ?? stored;
  // Only an upright drag reorders, which leaves sideways ones to the rows' own swipe.
  const pan = useMemo(() => Gesture.Pan().activeOffsetY([-10, 10]), []);
  const scroller = useScroller('tabs');
  const { noteOffset, covered } = scroller;
  const underTabs = useMemo(() => ({ end: covered }), [covered]);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scheduleOnRN(noteOffset, contentOffset.y);
  });

  async function onReorder({ from, to }: ReorderableListReorderEvent): Promise<void> {
    const row = rows[from];
    if (!row) return;
    setDropped(moved(rows, from, to));
    await attempt(list.move(row.id, to));
    setDropped(null);
  }

  return (
    <ScrollerContext value={scroller}>
      <ReorderableList
        {...scroller.props}
        {...LIST_PROPS}
        data={rows}
        renderItem={renderItem}
        panGesture={pan}
        autoscrollThreshold={SCROLLING_EDGE}
        autoscrollThresholdOffset={underTabs}
        onScroll={onScroll}
        onReorder={onReorder}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    </ScrollerContext>
  );
}
