import { useEffect } from 'react';

import { useApp, useAppState } from './useApp';

/** Holds while the screen is mounted, under another too. A browser lets go of it when hidden. */
export function useAwake(): void {
  const { device } = useApp();
  const inFront = useAppState((state) => state.phase !== 'background');
  useEffect(() => (inFront ? device.keepAwake() : undefined), [device, inFront]);
}
