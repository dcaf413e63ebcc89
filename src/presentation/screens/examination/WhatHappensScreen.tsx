import type { ReactElement } from 'react';

import { WHAT_HAPPENS } from '@/content/whatHappens';

import { NoteCards } from '../../components/Card';
import { Page } from '../../components/Page';

export function WhatHappensScreen(): ReactElement {
  return (
    <Page back title="What happens" intro="Customs differ a little, and the priest will guide you.">
      <NoteCards notes={WHAT_HAPPENS} />
    </Page>
  );
}
