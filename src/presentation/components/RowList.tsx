import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useScrollProps } from './Frame';

/** Draws about half a screenful either side of what is showing, however long the list is. */
export const LIST_PROPS = {
  initialNumToRender: 10,
  maxToRenderPerBatch: 4,
  windowSize: 2,
  strictMode: true,
  keyExtractor: (row: string | { id: string }): string => (typeof row === 'string' ? row : row.id),
};

/** The scrolling part of a Frame whose rows can run to thousands. */
export function RowList<Row extends string | { id: string }>(
  props: FlatListProps<Row> & { overTabs?: boolean },
): ReactElement {
  const { overTabs, ...list } = props;
  return <FlatList {...useScrollProps(overTabs)} {...LIST_PROPS} {...list} />;
}
