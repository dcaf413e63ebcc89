import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

let requests = 0;

export async function shieldScreen(): Promise<void> {
  requests++;
  // A key that was used before is skipped, although a re-created activity has lost the flag.
  if (Platform.OS === 'android') await preventScreenCaptureAsync(`shield-${requests}`);
  // A blur, which backs up the app's own opaque cover. Each call would add another observer.
  else if (requests === 1) await enableAppSwitcherProtectionAsync(1);
}
