import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { useOpen } from '../../navigation/useOpen';

export function AnxiousLink(looks: Partial<ButtonProps>): ReactElement {
  const open = useOpen();
  const help = (): void => open.screen('Help', {});
  return <Button label="Feeling anxious?" kind="text" {...looks} onPress={help} />;
}
