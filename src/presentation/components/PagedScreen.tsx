import { useEffect, type ComponentType, type ReactElement } from 'react';
import type { ListRenderItem } from 'react-native';

import type { Page, Pager } from '@/application/paging';

import { useApp } from '../hooks/useApp';
import { Frame } from './Frame';
import { RowList } from './RowList';

interface Props<Row> {
  pager: Pager;
  page: Page<Row> | null;
  header: ComponentType;
  renderItem: ListRenderItem<Row>;
}

/** Reads its first rows on opening, and more as their end comes into view. */
export function PagedScreen<Row extends string | { id: string }>(props: Props<Row>): ReactElement {
  const { pager, page, header, renderItem } = props;
  const { attempt } = useApp();
  useEffect(() => void attempt(pager.load()), [pager, attempt]);

  return (
    <Frame back>
      <RowList
        data={page?.rows}
        renderItem={renderItem}
        ListHeaderComponent={header}
        onEndReached={() => page?.hasMore && attempt(pager.loadMore())}
      />
    </Frame>
  );
}
