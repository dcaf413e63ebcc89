import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { selectHistoryOn } from '@/application/selectors';
import type { Day } from '@/domain/day';
import { countWithNoun } from '@/domain/wording';

import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Title } from '../../components/Page';
import { PagedScreen } from '../../components/PagedScreen';
import { Row } from '../../components/Row';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { space } from '../../theme/scales';
import { useDateChange } from './useDateChange';

const IS_OFF = 'History is off. Turn it on in Settings to keep the date of each confession.';

const Header = memo(function Header(): ReactElement {
  const navigation = useNavigation();
  const { confirmAndApply } = useDateChange();
  const on = useAppState(selectHistoryOn);
  const loaded = useAppState((state) => state.history);
  const clear = (): void =>
    confirmAndApply({ erase: 'all' }, { title: 'Clear all dates?', action: 'Clear all' });

  if (loaded && loaded.rows.length > 0) {
    return (
      <>
        <Title
          title="History"
          intro={`${countWithNoun(loaded.inLastYear, 'confession')} in the last 12 months`}
        />
        {!on && (
          <Notice
            icon="information-circle-outline"
            text="History is off, so no more dates are added."
          />
        )}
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
          text={on ? 'A date is added when you record a confession.' : IS_OFF}
        >
          <Button label="Back to Settings" kind="tinted" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </>
  );
});

function DateRow({ day }: { day: Day }): ReactElement {
  const { confirmAndApply } = useDateChange();
  const remove = (): void => confirmAndApply({ erase: day }, { title: 'Delete this date?' });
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
