import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectRetention, selectToday } from '@/application/selectors';
import type { KeptItem } from '@/domain/list';
import { expiryDay } from '@/domain/retention';

import { Button, IconButton } from '../../components/Button';
import { Caption } from '../../components/Group';
import { MaskedRow } from '../../components/MaskedRow';
import { onDay } from '../../format';
import { useAppState } from '../../hooks/useApp';
import { space } from '../../theme/scales';
import { useItemMenu } from './useItemMenu';

const AT_A_TIME = 10;

function KeptRow({ item, name }: { item: KeptItem; name: string }): ReactElement {
  const menu = useItemMenu(item.id, name);
  const today = useAppState(selectToday);
  const goes = expiryDay(item, useAppState(selectRetention));
  return (
    <MaskedRow
      place="list"
      id={item.id}
      name={name}
      caption={goes ? `Will be deleted ${onDay(goes, today)}` : 'Kept until you delete it'}
      trailing={
        <IconButton
          bare
          label={`Actions for ${name}`}
          icon="ellipsis-horizontal"
          onPress={menu.open}
        />
      }
    />
  );
}

export const KeptItems = memo(function KeptItems(): ReactElement | null {
  const kept = useAppState((state) => state.kept);
  const [shown, setShown] = useState(AT_A_TIME);
  if (kept.length === 0) return null;
  return (
    <View style={styles.group}>
      <Caption>Confessed</Caption>
      {kept.slice(0, shown).map((item, index) => (
        <KeptRow key={item.id} item={item} name={`Confessed item ${index + 1}`} />
      ))}
      {kept.length > shown && (
        <Button label="Show more" kind="text" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ group: { marginTop: space.l } });
