import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Day } from '@/domain/day';

export type TabRoutes = {
  Home: undefined;
  Prepare: undefined;
  List: undefined;
  Penance: undefined;
};

/** Opened from Confession Mode, so it stays dark. */
type Night = { night?: boolean };

/** Params hold ids and choices, which survive the lock screen. They never hold anyone's words. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Section: { id: string; openPrompt?: string };
  ItemEditor: { recordId?: string; promptId?: string };
  FinalReview: { step: number; removed: string[] };
  ConfessionMode: undefined;
  ActOfContrition: Night;
  AfterConfession: Night & { openedOn: Day };
  Help: Night & { topic?: 'penance' };
  PenanceEditor: { recordId?: string };
  PrayNow: { id: string; finished?: boolean };
  Journal: undefined;
  EntryEditor: { recordId?: string };
  Settings: undefined;
  Estimate: undefined;
  History: undefined;
  Unlock: undefined;
  About: undefined;
  PrivacyPolicy: undefined;
  DeleteEverything: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library is typed
    interface RootParamList extends Routes {}
  }
}
