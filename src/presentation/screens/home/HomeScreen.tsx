import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { selectToday } from '@/application/selectors';
import { instantOf } from '@/domain/day';
import { isOpen } from '@/domain/penance';
import { countWithNoun } from '@/domain/wording';

import { Button, IconButton } from '../../components/Button';
import { LinkCard } from '../../components/Card';
import { Page } from '../../components/Page';
import { useAppState } from '../../hooks/useApp';
import { useGate } from '../../hooks/useGate';
import type { TabRoutes } from '../../navigation/routes';
import { SinceLastHero } from './SinceLastHero';

function ListLink({ onPress }: { onPress(): void }): ReactElement {
  const items = useAppState((state) => state.active.length);
  const detail = items === 0 ? 'No items' : countWithNoun(items, 'item');
  return <LinkCard icon="list-outline" title="My List" detail={detail} onPress={onPress} />;
}

function PenanceLink({ onPress }: { onPress(): void }): ReactElement {
  const detail = useAppState((state) => (state.penances.some(isOpen) ? 'Open' : 'None'));
  return <LinkCard icon="leaf-outline" title="Penance" detail={detail} onPress={onPress} />;
}

export function HomeScreen(): ReactElement {
  const { navigate } = useNavigation();
  const gate = useGate();
  const today = useAppState(selectToday);
  const toTab = (screen: keyof TabRoutes) => () => navigate('Tabs', { screen });

  return (
    <Page
      overTabs
      caption={format(instantOf(today), 'EEEE, MMMM d')}
      title="Peace be with you"
      action={
        <IconButton label="Settings" icon="settings-outline" onPress={() => navigate('Settings')} />
      }
    >
      <SinceLastHero />
      <Button label="Add to my list" icon="add" onPress={() => navigate('ItemEditor', {})} />
      <Button
        label="I went to confession"
        kind="tinted"
        onPress={() => navigate('AfterConfession', { openedOn: today })}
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
        paywalled={gate.paywalled}
        onPress={gate.guard(() => navigate('Journal'))}
      />
    </Page>
  );
}
