import type { ReactElement } from 'react';

import { selectHistoryDate, selectLastConfession, selectToday } from '@/application/selectors';
import { THE_ESTIMATE } from '@/domain/draft';
import { estimateInWords } from '@/domain/sinceLast';

import { DraftNotices } from '../../components/form/DraftNotices';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { useOpen } from '../../navigation/useOpen';
import { useDateChange } from './useDateChange';

export function LastConfessionGroup(): ReactElement {
  const open = useOpen();
  const dates = useDateWords();
  const { confirmAndApply } = useDateChange();
  const kept = useAppState((state) => state.settings.lastConfessionMarkedAt);
  const last = useAppState(selectLastConfession) ?? kept;
  const estimate = useAppState((state) => state.settings.manualEstimate);
  const fromHistory = useAppState((state) => selectHistoryDate(state) !== null);
  const today = useAppState(selectToday);
  const clearing = last ? 'Clear last confession' : 'Clear the estimate';

  function clear(): void {
    const erase = (fromHistory && last) || undefined;
    const message = `${erase ? 'That date is deleted from History too. ' : ''}This cannot be undone.`;
    confirmAndApply({ forget: true, erase }, { title: `${clearing}?`, message, action: 'Clear' });
  }

  return (
    <>
      {!fromHistory && <DraftNotices kind="estimate" />}
      <Group
        caption="Time since confession"
        note="When you record a confession, that one date is kept, even with history off."
      >
        {last && (
          <Row
            label="Last confession"
            detail={dates.inFull(last)}
            onPress={() => open.screen('CorrectDate', { day: last })}
          />
        )}
        {fromHistory ? (
          <Row label="Manual estimate" detail="Not used while your history holds dates" />
        ) : (
          <Row
            label="Manual estimate"
            detail={estimate ? estimateInWords(estimate, today) : 'Not set'}
            onPress={() => open.editor('estimate', { recordId: THE_ESTIMATE })}
          />
        )}
        {(last || estimate) && (
          <Row label={clearing} tone="danger" trailing={null} onPress={clear} />
        )}
      </Group>
    </>
  );
}
