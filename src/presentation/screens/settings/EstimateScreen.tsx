import type { ReactElement } from 'react';

import { ESTIMATE_UNITS, type EstimateUnit } from '@/domain/estimate';

import { Chips } from '../../components/Chips';
import { FormPage } from '../../components/FormPage';
import { Footnote } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useApp, useAppState } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';

const UNIT_LABELS: Record<EstimateUnit, string> = {
  weeks: 'Weeks',
  months: 'Months',
  years: 'Years',
};

export function EstimateScreen(): ReactElement {
  const { settings } = useApp();
  const editor = useEditor({ kind: 'estimate' }, { value: '', unit: 'months' });
  const hasKeptDate = useAppState((state) => state.settings.lastConfessionMarkedAt !== null);

  return (
    <FormPage
      title="Last confession"
      intro="Roughly how long ago was it? A guess is enough, and the app counts on from here."
      editor={editor}
      onSave={() => editor.finish(settings.setEstimate)}
      consequence={hasKeptDate && <Footnote>Saving replaces the kept date.</Footnote>}
    >
      <TextField
        autoFocus
        label="How many"
        inputMode="numeric"
        value={editor.form.value}
        onChange={(value) => editor.update({ value })}
      />
      <Chips
        label="Unit"
        chips={ESTIMATE_UNITS.map((unit) => ({
          label: UNIT_LABELS[unit],
          chosen: unit === editor.form.unit,
          onPress: () => editor.update({ unit }),
        }))}
      />
    </FormPage>
  );
}
