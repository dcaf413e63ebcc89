import { useCallback, useRef, type ReactElement, type Ref, useImperativeHandle } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import type { Scroller } from './scroll/scroller';
import { ScrollerContext } from './scroll/useScroller';

type Keyed = string | { id: string };

export const LIST_PROPS = {
  strictMode: true,
  keyExtractor: (row: Keyed): string => (typeof row === 'string' ? row : row.id),
};

export interface RowListHandle {
  /** Works for a row that is not drawn, and for one that never has been. */
  scrollToRow(index: number): void;
}

interface Props<Row> extends FlatListProps<Row> {
  scroller: Scroller;
  ref?: Ref<RowListHandle>;
}

const RETRY_MS = 100;

/** The scrolling part of a Frame whose rows can run to thousands. */
export function RowList<Row extends Keyed>({ scroller, ref, ...rest }: Props<Row>): ReactElement {
  const list = useRef<FlatList<Row> | null>(null);
  const attach = useCallback(
    (node: FlatList<Row> | null) => {
      list.current = node;
      scroller.props.ref(node);
    },
    [scroller],
  );

  function scrollToRow(index: number): void {
    if (index >= (list.current?.props.data?.length ?? 0)) return;
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }
  useImperativeHandle(ref, () => ({ scrollToRow }));

  return (
    <ScrollerContext value={scroller}>
      <FlatList
        {...scroller.props}
        {...LIST_PROPS}
        {...rest}
        ref={attach}
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          scroller.scrollTo(index * averageItemLength);
          setTimeout(() => scrollToRow(index), RETRY_MS);
        }}
      />
    </ScrollerContext>
  );
}
