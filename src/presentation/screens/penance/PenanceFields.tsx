import { useState, type ReactElement } from 'react';

import { isDaily, type Penance } from '@/domain/penance';
import { PENANCE_TEXT, type PenanceForm } from '@/domain/penanceForm';

import { Group } from '../../components/Group';
import { SwitchRow } from '../../components/Row';
import { InView } from '../../components/scroll/InView';
import { TextField } from '../../components/TextField';
import type { DraftForm } from '../../hooks/useEditor';
import { useGate } from '../../hooks/useGate';
import { DaysField } from './DaysField';
import { PrayerChoices } from './PrayerChoices';
import { ReminderFields } from './ReminderFields';

const USUAL_DAYS = 7;

interface Props {
  editor: DraftForm<PenanceForm>;
  caption: string;
  stored?: Penance;
  /** Shows a free user the padlocked reminder. Nothing is for sale on After Confession. */
  offersUnlock?: boolean;
  atReminder?: boolean;
}

/** The one penance editor, shared by After Confession, adding and editing. */
export function PenanceFields(props: Props): ReactElement {
  const { editor, caption, stored, offersUnlock, atReminder } = props;
  const { form, update } = editor;
  const { paywalled } = useGate();
  const daily = isDaily(form);
  // An editor that merely opens on a daily penance stays at its top.
  const [turnedOnHere, setTurnedOnHere] = useState(false);
  const dailyDays = stored && isDaily(stored) ? stored.days : USUAL_DAYS;

  return (
    <>
      <PrayerChoices
        caption={caption}
        counts={form.prayers}
        onChange={(prayers) => update({ prayers })}
      />
      <TextField
        label="In your own words"
        height="short"
        rule={PENANCE_TEXT}
        value={form.text}
        onChange={(text) => update({ text })}
      />
      <Group>
        <SwitchRow
          label="Each day"
          on={daily}
          onPress={() => {
            setTurnedOnHere(true);
            update({ days: daily ? 1 : dailyDays });
          }}
        />
        {daily && (
          <InView active={turnedOnHere}>
            <DaysField days={form.days} onChange={(days) => update({ days })} />
          </InView>
        )}
        {(offersUnlock || !paywalled || form.remind) && (
          <ReminderFields editor={editor} stored={stored} atReminder={atReminder} />
        )}
      </Group>
    </>
  );
}
