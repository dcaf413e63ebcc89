import type { ReactNode } from 'react';

import type { Scroller } from '../scroll/scroller';

export interface KeyboardSafeProps {
  scroller: Scroller;
  footer: ReactNode;
  children: ReactNode;
}
