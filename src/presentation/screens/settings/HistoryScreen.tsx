import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { selectHistoryOn } from '@/application/selectors';
import type { Day } from '@/domain/day';
import { numeral } from '@/domain/wording';

import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Title } from '../../components/Page';
import { PagedScreen } from '../../components/PagedScreen';
import { Row } from '../../components/Row';
import { useConfirm, useConfirmDelete } from '../../components/sheet/useAsk';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { space } from '../../theme/scales';
import { whatClearingLeaves } from './whatClearingLeaves';

const Header = memo(function Header(): ReactElement {
  const { history, memory, attempt } = useApp();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const on = useAppState(selectHistoryOn);
  const loaded = useAppState((state) => state.history);

  async function clear(): Promise<void> {
    if (
      await confirm({
        title: 'Clear all dates?',
        message: whatClearingLeaves(memory.getState()),
        action: 'Clear all',
      })
    ) {
      await attempt(history.clear());
    }
  }

  if (loaded && loaded.rows.length > 0) {
    return (
      <>
        <Title title="History" intro={`${numeral(loaded.inLastYear)} in the last 12 months`} />
        <Button label="Clear all" kind="danger" style={styles.clear} onPress={clear} />
      </>
    );
  }
  return (
    <>
      <Title title="History" />
      {loaded && (
        <EmptyState
          icon="calendar-outline"
          headline="No dates"
          text={on ? 'A date is added when you record a confession.' : 'History is off.'}
        >
          <Button label="Back to Settings" kind="tinted" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </>
  );
});

function DateRow({ day }: { day: Day }): ReactElement {
  const { history, attempt } = useApp();
  const confirm = useConfirmDelete();

  async function remove(): Promise<void> {
    if (await confirm('Delete this date?')) await attempt(history.remove(day));
  }

  const label = useDateWords().inFull(day);
  const bin = <IconButton bare label={`Delete ${label}`} icon="trash-outline" onPress={remove} />;
  return (
    <View style={styles.date}>
      <Group>
        <Row label={label} trailing={bin} />
      </Group>
    </View>
  );
}

const renderItem = ({ item }: ListRenderItemInfo<Day>): ReactElement => <DateRow day={item} />;

export function HistoryScreen(): ReactElement {
  const { history } = useApp();
  const loaded = useAppState((state) => state.history);
  return <PagedScreen pager={history} loaded={loaded} header={Header} renderItem={renderItem} />;
}

const styles = StyleSheet.create({
  date: { marginTop: space.s },
  clear: { alignSelf: 'flex-end' },
});
