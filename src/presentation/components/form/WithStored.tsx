import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { failureMessage } from '@/application/failure';

import { useApp } from '../../hooks/useApp';
import { Spinner } from '../Button';
import { Problem } from '../Notice';
import { Page } from '../Page';

const DELETED = 'This has been deleted.';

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
  const { recordId: id, draftId } = params;
  const { memory } = useApp();
  const [hasDraft] = useState(() => draftId in memory.getState().drafts);
  const [stored, setStored] = useState<Form | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    read(id).then(
      (found) => (found ? setStored(found) : setProblem(DELETED)),
      (error: unknown) => setProblem(failureMessage(error)),
    );
  }, [read, id]);

  if (stored) return children(stored);
  if (problem && hasDraft) return children(blank);
  return (
    <Page back title={title}>
      {problem ? <Problem text={problem} /> : <Spinner />}
      {problem && problem !== DELETED && ifUnreadable}
    </Page>
  );
}
