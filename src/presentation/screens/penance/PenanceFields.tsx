import type { ReactElement } from 'react';

import { isDaily, type Penance } from '@/domain/penance';
import { PENANCE_TEXT, type PenanceForm } from '@/domain/penanceForm';
import { PRAYER_CHOICES } from '@/domain/prayers';

import { Group } from '../../components/Group';
import { SwitchRow } from '../../components/Row';
import { TextField } from '../../components/TextField';
import type { Editor } from '../../hooks/useEditor';
import { useGate } from '../../hooks/useGate';
import { DaysField } from './DaysField';
import { PrayerCounter } from './PrayerCounter';
import { ReminderFields } from './ReminderFields';

const USUAL_DAYS = 7;

interface Props {
  editor: Editor<PenanceForm>;
  caption: string;
  stored?: Penance;
  /** Shows a free user the padlocked reminder. Nothing is for sale on After Confession. */
  offersUnlock?: boolean;
}

/** The one penance editor, shared by After Confession, adding and editing. */
export function PenanceFields({ editor, caption, stored, offersUnlock }: Props): ReactElement {
  const { form, update } = editor;
  const { paywalled } = useGate();
  const daily = isDaily(form);
  const dailyDays = stored && isDaily(stored) ? stored.days : USUAL_DAYS;

  return (
    <>
      <Group caption={caption}>
        {PRAYER_CHOICES.map((choice) => (
          <PrayerCounter
            key={choice}
            choice={choice}
            count={form.prayers[choice]}
            onChange={(count) => update({ prayers: { ...form.prayers, [choice]: count } })}
          />
        ))}
      </Group>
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
          onPress={() => update({ days: daily ? 1 : dailyDays })}
        />
        {daily && <DaysField days={form.days} onChange={(days) => update({ days })} />}
        {(offersUnlock || !paywalled || form.remind) && (
          <ReminderFields editor={editor} stored={stored} />
        )}
      </Group>
    </>
  );
}
