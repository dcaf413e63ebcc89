import type { ReactElement } from 'react';

import { selectToday } from '@/application/selectors';
import { ESTIMATE_UNITS, estimateForm, type EstimateUnit } from '@/domain/estimate';

import { Chips } from '../../components/Chips';
import { FormPage } from '../../components/form/FormPage';
import { Footnote } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { useEditor } from '../../hooks/useEditor';
import type { ScreenProps } from '../../navigation/routes';

export function EstimateScreen({ route }: ScreenProps<'Estimate'>): ReactElement {
  const { settings } = useApp();
  const stored = useAppState((state) => state.settings.manualEstimate);
  const today = useAppState(selectToday);
  const editor = useEditor('estimate', route.params, estimateForm(stored, today));
  const last = useAppState((state) => state.settings.lastConfessionMarkedAt);
  const dates = useDateWords();

  return (
    <FormPage
      title="Last confession"
      intro="Roughly how long ago was it? A guess is enough, and the app counts on from here."
      editor={editor}
      onSave={() => editor.finish(settings.setEstimate)}
      consequence={
        last && (
          <Footnote>{`Home will count from this, and forget your last confession on ${dates.inFull(last)}.`}</Footnote>
        )
      }
    >
      <TextField
        autoFocus
        label="How many"
        inputMode="numeric"
        value={editor.form.value}
        onChange={(value) => editor.update({ value, untouched: false })}
        // A browser reports no change when a digit is typed over itself.
        onKeyPress={({ nativeEvent }) =>
          /\d/.test(nativeEvent.key) && editor.update({ untouched: false })
        }
      />
      <Chips
        label="Unit"
        chips={(Object.keys(ESTIMATE_UNITS) as EstimateUnit[]).map((unit) => ({
          label: ESTIMATE_UNITS[unit].label,
          chosen: unit === editor.form.unit,
          onPress: () => editor.update({ unit, untouched: false }),
        }))}
      />
    </FormPage>
  );
}
