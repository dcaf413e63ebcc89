import { useRef, useState, type ComponentType, type ReactElement } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';

import type { ListRow } from '@/domain/list';

import { layout } from '../../components/layout';
import { RowList } from '../../components/RowList';
import { useScroller } from '../../components/scroll/useScroller';
import { useScreenReader } from '../../hooks/useAccessibilitySetting';
import { useApp } from '../../hooks/useApp';
import { ItemRow } from './ItemRow';
import { loadGestures } from './loadGestures';
import { useRest } from './useRest';

export interface ItemListProps {
  rows: ListRow[];
  header: ComponentType;
  footer: ComponentType;
}

type GestureList = ComponentType<ItemListProps>;

function renderItem({ item, index }: ListRenderItemInfo<ListRow>): ReactElement {
  return <ItemRow row={item} index={index} />;
}

function PlainList(props: ItemListProps & { onGestures(List: GestureList): void }): ReactElement {
  const { rows, header, footer, onGestures } = props;
  const { attempt } = useApp();
  const scroller = useScroller('tabs');
  const loaded = useRef<GestureList | null>(null);
  // A screen reader has the menu, and would lose its place as the rows were drawn again.
  const wanted = !useScreenReader() && rows.length > 0;

  // Loading and drawing each take a rest of their own, so a tap never waits for both.
  const { touchProps, noteScroll } = useRest(wanted, () => {
    if (loaded.current) return onGestures(loaded.current);
    void attempt(loadGestures().then((List) => (loaded.current = List)));
  });

  return (
    <View style={layout.fill} {...touchProps}>
      <RowList
        scroller={scroller}
        data={rows}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onScroll={(event) => {
          scroller.props.onScroll?.(event);
          noteScroll();
        }}
      />
    </View>
  );
}

/** The rows show at once. Dragging and swiping, whose libraries are slow to load, follow at rest. */
export function ItemList(props: ItemListProps): ReactElement {
  const [gestures, setGestures] = useState<{ List: GestureList } | null>(null);
  if (gestures) return <gestures.List {...props} />;
  return <PlainList {...props} onGestures={(List) => setGestures({ List })} />;
}
