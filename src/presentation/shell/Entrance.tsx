import { memo, useState, type ReactElement } from 'react';

import { SheetHost } from '../components/sheet/SheetHost';
import { useAppState } from '../hooks/useApp';
import { Navigator, type PlaceKeeper } from '../navigation/Navigator';
import { LockScreen } from '../screens/entrance/LockScreen';
import { StorageTroubleScreen } from '../screens/entrance/StorageTroubleScreen';
import { WelcomeScreen } from '../screens/entrance/WelcomeScreen';

function createPlaceKeeper(): PlaceKeeper {
  let place: ReturnType<PlaceKeeper['get']>;
  return {
    get: () => place,
    set(next) {
      place = next;
    },
  };
}

/** Decides what may be drawn at all. Behind the lock screen nothing is mounted. */
export const Entrance = memo(function Entrance(): ReactElement | null {
  const status = useAppState((state) => state.status);
  const locked = useAppState((state) => state.locked);
  const welcomed = useAppState((state) => state.settings.onboardingDone);
  const [place] = useState(createPlaceKeeper);

  if (status === 'opening') return null;
  if (status !== 'ready') return <StorageTroubleScreen fault={status} />;
  if (locked) return <LockScreen />;
  if (!welcomed) return <WelcomeScreen />;
  return (
    <SheetHost>
      <Navigator place={place} />
    </SheetHost>
  );
});
