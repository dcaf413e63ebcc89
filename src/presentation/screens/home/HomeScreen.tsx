import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { selectListRows, selectPenanceDay, selectToday } from '@/application/selectors';
import type { State } from '@/application/state';
import { awaitsMark, isOpen } from '@/domain/penance';
import { countWithNoun } from '@/domain/wording';

import { Button, IconButton } from '../../components/Button';
import { LinkCard } from '../../components/Card';
import { Page } from '../../components/Page';
import { useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { useGate } from '../../hooks/useGate';
import type { TabRoutes } from '../../navigation/routes';
import { useOpen } from '../../navigation/useOpen';
import { HomeNotices } from './HomeNotices';
import { SinceLastHero } from './SinceLastHero';

function ListLink({ onPress }: { onPress(): void }): ReactElement {
  const items = useAppState((state) => selectListRows(state).length);
  const detail = items === 0 ? 'No items' : countWithNoun(items, 'item');
  return <LinkCard icon="list-outline" title="My List" detail={detail} onPress={onPress} />;
}

function selectPenanceDetail(state: State): string {
  const { penances, drafts } = state;
  const waits = Object.values(drafts).some(
    ({ kind }) => kind === 'penance' || kind === 'confession',
  );
  const today = penances.some((one) => awaitsMark(one, selectPenanceDay(state)))
    ? 'Still to do'
    : 'Done for today';
  const parts = [penances.some(isOpen) && today, waits && 'You have an unsaved draft'];
  return parts.filter(Boolean).join('. ') || 'None';
}

function PenanceLink({ onPress }: { onPress(): void }): ReactElement {
  const detail = useAppState(selectPenanceDetail);
  return <LinkCard icon="leaf-outline" title="Penance" detail={detail} onPress={onPress} />;
}

export function HomeScreen(): ReactElement {
  const { navigate } = useNavigation();
  const open = useOpen();
  const dates = useDateWords();
  const gate = useGate();
  const today = useAppState(selectToday);
  const toTab = (screen: keyof TabRoutes) => () => navigate('Tabs', { screen });

  return (
    <Page
      overTabs
      caption={dates.withWeekday(today)}
      title="Peace be with you"
      action={
        <IconButton label="Settings" icon="settings-outline" onPress={() => navigate('Settings')} />
      }
    >
      <SinceLastHero />
      <HomeNotices />
      <Button label="Add to my list" icon="add" onPress={() => open.editor('item', {})} />
      <Button
        label="I went to confession"
        kind="tinted"
        onPress={() => open.afterConfession('home')}
      />
      <LinkCard
        icon="compass-outline"
        title="Prepare"
        detail="A gentle examination of conscience"
        onPress={toTab('Prepare')}
      />
      <ListLink onPress={toTab('List')} />
      <LinkCard
        icon="moon-outline"
        title="Confession Mode"
        detail="Dark and quiet, for when you are there"
        onPress={() => navigate('ConfessionMode')}
      />
      <PenanceLink onPress={toTab('Penance')} />
      <LinkCard
        icon="book-outline"
        title="Journal"
        detail="Your private pages"
        {...gate.guard(() => navigate('Journal'))}
      />
    </Page>
  );
}
