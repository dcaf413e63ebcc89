import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';

import { dayOf } from '@/domain/day';
import type { EntryStub } from '@/domain/journal';

import { Button, IconButton } from '../../components/Button';
import { DraftNotice } from '../../components/DraftNotice';
import { EmptyState } from '../../components/EmptyState';
import { Frame, useScrollProps } from '../../components/Frame';
import { layout } from '../../components/layout';
import { byId, LIST_WINDOW } from '../../components/listWindow';
import { MaskedRow } from '../../components/MaskedRow';
import { Title } from '../../components/Page';
import { dayInFull } from '../../format';
import { useApp, useAppState } from '../../hooks/useApp';

function Header(): ReactElement {
  const { navigate } = useNavigation();
  const empty = useAppState((state) => state.journal?.rows.length === 0);
  const add = (): void => navigate('EntryEditor', {});
  return (
    <View style={layout.stack}>
      <Title
        title="Journal"
        action={!empty && <IconButton label="New entry" icon="add" onPress={add} />}
      />
      <DraftNotice kind="entry" onOpen={({ recordId }) => navigate('EntryEditor', { recordId })} />
      {empty && (
        <EmptyState
          icon="book-outline"
          headline="No entries"
          text="A place for what you want to keep. Entries stay until you delete them."
        >
          <Button label="New entry" onPress={add} />
        </EmptyState>
      )}
    </View>
  );
}

const EntryRow = memo(function EntryRow({ id, createdAt }: EntryStub): ReactElement {
  const { navigate } = useNavigation();
  const day = dayInFull(dayOf(createdAt));
  const open = (
    <IconButton
      bare
      label={`Open the entry of ${day}`}
      icon="create-outline"
      onPress={() => navigate('EntryEditor', { recordId: id })}
    />
  );
  return (
    <MaskedRow place="journal" kind="entry" id={id} name="Entry" caption={day} trailing={open} />
  );
});

const renderItem = ({ item }: ListRenderItemInfo<EntryStub>): ReactElement => (
  <EntryRow {...item} />
);

export function JournalScreen(): ReactElement {
  const { journal, attempt } = useApp();
  const page = useAppState((state) => state.journal);
  useEffect(() => void attempt(journal.load()), [journal, attempt]);

  return (
    <Frame back>
      <FlatList
        {...useScrollProps()}
        {...LIST_WINDOW}
        data={page?.rows}
        keyExtractor={byId}
        renderItem={renderItem}
        ListHeaderComponent={Header}
        onEndReached={() => page?.hasMore && attempt(journal.loadMore())}
      />
    </Frame>
  );
}
