import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ViewProps } from 'react-native';

const AT_REST_MS = 400;

export interface Rest {
  /** For a view round the list. A browser's mouse gives pointer events, and no touches. */
  touchProps: ViewProps;
  noteScroll(): void;
}

/** Calls back at intervals while the screen is in front, and nobody is touching or scrolling it. */
export function useRest(wanted: boolean, onRest: () => void): Rest {
  const navigation = useNavigation();
  const rest = useEffectEvent(onRest);
  const [watch] = useState(() => {
    let fingerIsDown = false;
    let stirred = false;
    const touch = (down: boolean) => (): void => {
      fingerIsDown = down;
      stirred = true;
    };
    return {
      touchProps: {
        onTouchStart: touch(true),
        onTouchEnd: touch(false),
        onTouchCancel: touch(false),
        onPointerDown: touch(true),
        onPointerUp: touch(false),
        onPointerLeave: touch(false),
      },
      noteScroll: (): void => void (stirred = true),
      isStill(): boolean {
        const still = !fingerIsDown && !stirred;
        stirred = false;
        return still;
      },
    };
  });

  useEffect(() => {
    if (!wanted) return;
    let timer: ReturnType<typeof setInterval> | undefined;
    // Listeners, and not `useIsFocused`, so that a change of tab redraws nothing.
    function follow(): void {
      clearInterval(timer);
      if (navigation.isFocused()) timer = setInterval(() => watch.isStill() && rest(), AT_REST_MS);
    }
    follow();
    const stops = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [wanted, navigation, watch]);

  return watch;
}
