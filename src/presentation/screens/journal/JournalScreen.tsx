import { memo, type ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import { selectRevealed } from '@/application/actions/reveal';
import type { EntryStub } from '@/domain/journal';

import { Button, IconButton } from '../../components/Button';
import { CollectionHeader } from '../../components/CollectionHeader';
import { MaskedRow } from '../../components/MaskedRow';
import { PagedScreen } from '../../components/PagedScreen';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { useOpen } from '../../navigation/useOpen';

const EMPTY = {
  icon: 'book-outline',
  headline: 'No entries',
  text: 'A place for what you want to keep. Entries stay on this phone only. They are not backed up, so they will not move to a new one.',
} as const;

const Header = memo(function Header(): ReactElement {
  const empty = useAppState((state) => state.journal?.rows.length === 0);
  return (
    <CollectionHeader title="Journal" kind="entry" addLabel="New entry" empty={empty && EMPTY} />
  );
});

const EntryRow = memo(function EntryRow({ id, writtenOn }: EntryStub): ReactElement {
  const open = useOpen();
  const day = useDateWords().inFull(writtenOn);
  const { reveal, attempt } = useApp();
  const record = { screen: 'journal', id } as const;
  const isCut = useAppState((state) => selectRevealed(state, record)?.isCut);
  const readWhole = (): Promise<void> => attempt(reveal.show({ ...record, whole: true }));
  const edit = (): void => open.editor('entry', { recordId: id });
  const pencil = (
    <IconButton bare label={`Open the entry of ${day}`} icon="create-outline" onPress={edit} />
  );
  return (
    <>
      <MaskedRow {...record} name="Entry" caption={day} trailing={pencil} />
      {isCut && <Button label="Read the rest" kind="text" onPress={readWhole} />}
    </>
  );
});

const renderItem = ({ item }: ListRenderItemInfo<EntryStub>): ReactElement => (
  <EntryRow {...item} />
);

export function JournalScreen(): ReactElement {
  const { journal } = useApp();
  const loaded = useAppState((state) => state.journal);
  return <PagedScreen pager={journal} loaded={loaded} header={Header} renderItem={renderItem} />;
}
