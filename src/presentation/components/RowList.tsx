import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import type { Scroller } from './scroll/scroller';
import { ScrollerContext } from './scroll/useScroller';

type Keyed = string | { id: string };

export const LIST_PROPS = {
  strictMode: true,
  keyExtractor: (row: Keyed): string => (typeof row === 'string' ? row : row.id),
};

/** The scrolling part of a Frame whose rows can run to thousands. */
export function RowList<Row extends Keyed>(
  props: FlatListProps<Row> & { scroller: Scroller },
): ReactElement {
  const { scroller, ...rest } = props;
  return (
    <ScrollerContext value={scroller}>
      <FlatList
        {...scroller.props}
        {...LIST_PROPS}
        {...rest}
        onScrollToIndexFailed={(row) => scroller.scrollTo(row.index * row.averageItemLength)}
      />
    </ScrollerContext>
  );
}
