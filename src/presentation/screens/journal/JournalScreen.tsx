import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import { dayOf } from '@/domain/day';
import type { EntryStub } from '@/domain/journal';

import { IconButton } from '../../components/Button';
import { CollectionHeader } from '../../components/CollectionHeader';
import { MaskedRow } from '../../components/MaskedRow';
import { PagedScreen } from '../../components/PagedScreen';
import { dayInFull } from '../../format';
import { useApp, useAppState } from '../../hooks/useApp';

const EMPTY = {
  icon: 'book-outline',
  headline: 'No entries',
  text: 'A place for what you want to keep. Entries stay until you delete them.',
} as const;

const Header = memo(function Header(): ReactElement {
  const { navigate } = useNavigation();
  const empty = useAppState((state) => state.journal?.rows.length === 0);
  return (
    <CollectionHeader
      title="Journal"
      kind="entry"
      addLabel="New entry"
      openEditor={(place) => navigate('EntryEditor', place)}
      empty={empty && EMPTY}
    />
  );
});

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
  const { journal } = useApp();
  const page = useAppState((state) => state.journal);
  return <PagedScreen pager={journal} page={page} header={Header} renderItem={renderItem} />;
}
