import { memo, useState, type ReactElement } from 'react';

import { SheetHost } from '../components/sheet/SheetHost';
import {
  ReduceMotionContext,
  ScreenReaderContext,
  useAccessibilitySetting,
} from '../hooks/useAccessibilitySetting';
import { useAppState } from '../hooks/useApp';
import { ScreenMemoryContext } from '../hooks/useScreenMemory';
import { NightTheme } from '../navigation/NightTheme';
import { Navigator } from '../navigation/Navigator';
import { LockScreen } from '../screens/entrance/LockScreen';
import { StorageTroubleScreen } from '../screens/entrance/StorageTroubleScreen';
import { WelcomeScreen } from '../screens/entrance/WelcomeScreen';

/** Decides what may be drawn at all. Behind the lock screen nothing is mounted. */
function Admitted(): ReactElement | null {
  const status = useAppState((state) => state.status);
  const locked = useAppState((state) => state.locked);
  const lockedInConfession = useAppState((state) => state.locked && !!state.darkStage);
  const welcomed = useAppState((state) => state.settings.onboardingDone);
  const [screenMemory] = useState(() => new Map<string, unknown>());

  if (status === 'opening') return null;
  if (locked) {
    return (
      <NightTheme on={lockedInConfession}>
        <LockScreen />
      </NightTheme>
    );
  }
  const opened = welcomed ? <Navigator /> : <WelcomeScreen />;
  return (
    <ScreenMemoryContext value={screenMemory}>
      <SheetHost>{status === 'ready' ? opened : <StorageTroubleScreen fault={status} />}</SheetHost>
    </ScreenMemoryContext>
  );
}

const ADMITTED = <Admitted />;

export const Entrance = memo(function Entrance(): ReactElement {
  const still = useAccessibilitySetting('reduceMotionChanged');
  const readsAloud = useAccessibilitySetting('screenReaderChanged');
  return (
    <ReduceMotionContext value={still}>
      <ScreenReaderContext value={readsAloud}>{ADMITTED}</ScreenReaderContext>
    </ReduceMotionContext>
  );
});
