import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import type { ListRow } from '@/domain/list';

import { RowList } from '../../components/RowList';
import { useScroller } from '../../components/scroll/useScroller';
import { useApp } from '../../hooks/useApp';
import { ItemRow } from './ItemRow';
import { loadGestures } from './loadGestures';

/** How long the list must lie untouched before its gestures are set up. */
const AT_REST_MS = 600;

export interface ItemListProps {
  rows: ListRow[];
  header: ComponentType;
  footer: ComponentType;
}

function renderItem({ item, index }: ListRenderItemInfo<ListRow>): ReactElement {
  return <ItemRow row={item} index={index} />;
}

function PlainList({
  rows,
  header,
  footer,
  onStir,
}: ItemListProps & { onStir(down: boolean): void }): ReactElement {
  const scroller = useScroller('tabs');
  return (
    <RowList
      scroller={scroller}
      data={rows}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onTouchStart={() => onStir(true)}
      onTouchEnd={() => onStir(false)}
      onTouchCancel={() => onStir(false)}
      onScroll={(event) => {
        scroller.props.onScroll?.(event);
        onStir(false);
      }}
    />
  );
}

/** The rows show at once. Dragging and swiping, whose libraries are slow to load, follow at rest. */
export function ItemList(props: ItemListProps): ReactElement {
  const { attempt } = useApp();
  const wanted = useIsFocused() && props.rows.length > 0;
  const [gestures, setGestures] = useState<{ List: ComponentType<ItemListProps> } | null>(null);
  const stirred = useRef({ fingerDown: false, lately: false });

  useEffect(() => {
    if (!wanted || gestures) return;
    const timer = setInterval(() => {
      const { fingerDown, lately } = stirred.current;
      stirred.current.lately = false;
      if (!fingerDown && !lately)
        void attempt(loadGestures().then((List) => setGestures({ List })));
    }, AT_REST_MS);
    return () => clearInterval(timer);
  }, [wanted, gestures, attempt]);

  if (gestures) return <gestures.List {...props} />;
  return (
    <PlainList
      {...props}
      onStir={(fingerDown) => (stirred.current = { fingerDown, lately: true })}
    />
  );
}
