import type { ComponentType, ReactElement } from 'react';
import type { ListRenderItem } from 'react-native';

import type { Loaded, Pager } from '@/application/paging';

import { useApp } from '../hooks/useApp';
import { useLoad } from '../hooks/useLoad';
import { Frame } from './Frame';
import { Problem } from './Notice';
import { RowList } from './RowList';
import { useScroller } from './scroll/useScroller';

interface Props<Row> {
  pager: Pager;
  loaded: Loaded<Row> | null;
  header: ComponentType;
  renderItem: ListRenderItem<Row>;
}

/** Reads its first rows on opening, and more as their end comes into view. */
export function PagedScreen<Row extends string | { id: string }>(props: Props<Row>): ReactElement {
  const { pager, loaded, header, renderItem } = props;
  const scroller = useScroller('nothing');
  const { attempt } = useApp();
  const { problem } = useLoad(pager.load);
  return (
    <Frame back>
      <RowList
        scroller={scroller}
        data={loaded?.rows}
        renderItem={renderItem}
        ListHeaderComponent={header}
        onEndReached={() => loaded?.hasMore && attempt(pager.loadMore())}
        ListFooterComponent={problem ? <Problem text={problem} /> : null}
      />
    </Frame>
  );
}
