import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListRenderItemInfo,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { moved, type ActiveItem } from '@/domain/list';

import { useScrollProps } from '../../components/Frame';
import { layout } from '../../components/layout';
import { LIST_PROPS } from '../../components/RowList';
import { useApp, useAppState } from '../../hooks/useApp';
import { ActiveRow } from './ActiveRow';

function renderItem({ item, index }: ReorderableListRenderItemInfo<ActiveItem>): ReactElement {
  return <ActiveRow id={item.id} index={index} />;
}

interface Props {
  header: ComponentType;
  footer: ComponentType;
}

export function ActiveItems({ header, footer }: Props): ReactElement {
  const { list, attempt } = useApp();
  const stored = useAppState((state) => state.active);
  // A dropped row stays where it fell while the move is written, and goes back if that fails.
  const [dropped, setDropped] = useState<ActiveItem[] | null>(null);
  const items = dropped ?? stored;
  // Only an upright drag reorders, which leaves sideways ones to the rows' own swipe.
  const pan = useMemo(() => Gesture.Pan().activeOffsetY([-10, 10]), []);
  const { style, contentContainerStyle } = useScrollProps(true);

  async function onReorder({ from, to }: ReorderableListReorderEvent): Promise<void> {
    const item = items[from];
    if (!item) return;
    setDropped(moved(items, from, to));
    await attempt(list.move(item.id, to));
    setDropped(null);
  }

  return (
    <GestureHandlerRootView style={layout.fill}>
      <ReorderableList
        {...LIST_PROPS}
        data={items}
        renderItem={renderItem}
        panGesture={pan}
        onReorder={onReorder}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        style={style}
        contentContainerStyle={contentContainerStyle}
      />
    </GestureHandlerRootView>
  );
}
