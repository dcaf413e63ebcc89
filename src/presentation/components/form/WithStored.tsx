import { useState, type ReactElement, type ReactNode } from 'react';

import { useApp } from '../../hooks/useApp';
import { useLoad } from '../../hooks/useLoad';
import { Spinner } from '../Button';
import { Problem } from '../Notice';
import { Page } from '../Page';

interface Props<Form> {
  title: string;
  params: { recordId: string; draftId: string };
  /** Stands in for a record that cannot be read, so that its draft can still be opened. */
  blank: Form;
  read(id: string): Promise<Form | null>;
  /** What can still be done with a record that cannot be read. */
  ifUnreadable?: ReactNode;
  children(stored: Form): ReactElement;
}

/** Shows an editor only once its record has been read, so a blank form can never overwrite it. */
export function WithStored<Form>(props: Props<Form>): ReactElement {
  const { title, params, blank, read, ifUnreadable, children } = props;
  const { memory } = useApp();
  const [hasDraft] = useState(() => params.draftId in memory.getState().drafts);
  const { value: stored, problem: failure } = useLoad(() => read(params.recordId));
  const problem = stored === null ? 'This has been deleted.' : failure;

  if (stored) return children(stored);
  if (problem && hasDraft) return children(blank);
  return (
    <Page back title={title}>
      {problem ? <Problem text={problem} /> : <Spinner />}
      {failure && ifUnreadable}
    </Page>
  );
}
