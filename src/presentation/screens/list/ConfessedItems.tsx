import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectDraftOf, selectRetention, selectToday } from '@/application/selectors';
import type { ConfessedItem } from '@/domain/list';
import { expiryDay } from '@/domain/retention';

import { Button } from '../../components/Button';
import { MaskedRow } from '../../components/MaskedRow';
import { UNSAVED } from '../../components/RowFace';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { useScreenMemory } from '../../hooks/useScreenMemory';
import { space } from '../../theme/scales';
import { ItemMenuButton } from './ItemRow';

const AT_A_TIME = 10;

function useFate(item: ConfessedItem): string {
  const dates = useDateWords();
  const today = useAppState(selectToday);
  const goes = expiryDay(item, useAppState(selectRetention));
  if (!goes) return 'Kept until you delete it';
  if (goes < today) return 'Will be deleted when you next open the app';
  return `Will be deleted ${dates.onDay(goes, today)}`;
}

function ConfessedRow({ item, name }: { item: ConfessedItem; name: string }): ReactElement {
  const fate = useFate(item);
  const isEdited = useAppState((state) => !!selectDraftOf(state, item.id));
  const caption = isEdited ? `${UNSAVED.changes}. ${fate}` : fate;
  const menu = <ItemMenuButton id={item.id} name={name} />;
  return <MaskedRow screen="list" id={item.id} name={name} caption={caption} trailing={menu} />;
}

export const ConfessedItems = memo(function ConfessedItems(): ReactElement | null {
  const confessed = useAppState((state) => state.confessed);
  const remembered = useScreenMemory<number>('confessedListed');
  const [listed, setListed] = useState(remembered.get() ?? AT_A_TIME);
  const showMore = (): void => setListed(remembered.set(listed + AT_A_TIME));

  if (confessed.length === 0) return null;
  return (
    <View style={styles.group}>
      <Text variant="label" level={2}>
        Confessed
      </Text>
      <Text variant="note">What was confessed and absolved need not be confessed again.</Text>
      {confessed.slice(0, listed).map((item, index) => (
        <ConfessedRow key={item.id} item={item} name={`Confessed item ${index + 1}`} />
      ))}
      {confessed.length > listed && <Button label="Show more" kind="text" onPress={showMore} />}
    </View>
  );
});

const styles = StyleSheet.create({ group: { marginTop: space.l } });
