import type { ReactElement } from 'react';

import { selectHistoryDate, selectSinceLast } from '@/application/selectors';
import { THE_ESTIMATE } from '@/domain/draft';
import { roughly } from '@/domain/sinceLast';

import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { useConfirm } from '../../components/sheet/useAsk';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { useOpen } from '../../navigation/useOpen';

export function LastConfessionGroup(): ReactElement {
  const { settings, attempt } = useApp();
  const open = useOpen();
  const dates = useDateWords();
  const confirm = useConfirm();
  const keptDate = useAppState((state) => state.settings.lastConfessionMarkedAt);
  const fromHistory = useAppState((state) => selectHistoryDate(state) !== null);
  const hasEstimate = useAppState((state) => state.settings.manualEstimate !== null);
  const estimate = useAppState((state) => {
    const since = selectSinceLast(state);
    return since && !since.exact ? roughly(since.days) : 'Not set';
  });
  const clearing = keptDate ? 'Clear the kept date' : 'Clear the estimate';

  async function clear(): Promise<void> {
    const message = fromHistory
      ? 'Your history keeps its own dates, and the app will count from those.'
      : 'The app will no longer count from it.';
    if (await confirm({ title: `${clearing}?`, message, action: 'Clear' })) {
      await attempt(settings.forgetLastConfession());
    }
  }

  return (
    <Group
      caption="Last confession"
      note="When you record a confession, that one date is kept, even with history off."
    >
      {keptDate && <Row label="Kept date" detail={dates.inFull(keptDate)} />}
      {fromHistory ? (
        <Row label="Manual estimate" detail="Not used while your history holds dates" />
      ) : (
        <Row
          label="Manual estimate"
          detail={estimate}
          onPress={() => open.editor('estimate', { recordId: THE_ESTIMATE })}
        />
      )}
      {(keptDate || hasEstimate) && (
        <Row label={clearing} tone="danger" trailing={null} onPress={clear} />
      )}
    </Group>
  );
}
