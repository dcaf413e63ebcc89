import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DarkStage } from '@/application/state';
import type { ConfessionForm } from '@/domain/confession';
import type { Day } from '@/domain/day';

export type TabRoutes = {
  Home: undefined;
  Prepare: undefined;
  List: undefined;
  Penance: undefined;
};

/** Opened from Confession Mode, so it stays dark. */
type Night = { night?: boolean };

export type EditorParams = Night & {
  draftId: string;
  recordId?: string;
  /** Given when a draft is resumed: the day that it was left on. */
  draftDay?: Day;
};

/** `initialForm` is the form before anything is entered, with its note of the list. */
type ConfessionParams = EditorParams & { initialForm: ConfessionForm };

/** Params hold ids and choices, which survive the lock screen. They never hold anyone's words. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Section: { id: string; openPrompt?: string };
  ItemEditor: EditorParams & { promptId?: string; addedInModeOn?: Day };
  FinalReview: { step: number; choices: Record<string, 'keep' | 'remove'> };
  ConfessionMode: undefined;
  ActOfContrition: Night;
  AfterConfession: ConfessionParams;
  NextTime: ConfessionParams;
  Closing: Night & { day: Day };
  WhatHappens: Night;
  Help: Night & { topic?: 'penance' };
  PenanceEditor: EditorParams & { givenOn?: Day; atReminder?: boolean };
  DaysDone: Night & { id: string; days: number; daysDone: number };
  PrayNow: Night & { id: string; begunOn: Day };
  Journal: undefined;
  EntryEditor: EditorParams;
  Settings: undefined;
  Estimate: EditorParams;
  CorrectDate: { day: string };
  History: undefined;
  Unlock: undefined;
  About: undefined;
  PrivacyPolicy: undefined;
  Licences: undefined;
  DeleteEverything: undefined;
};

export function isNight({ name, params }: { name: string; params?: object }): boolean {
  return name === 'ConfessionMode' || !!(params as Night | undefined)?.night;
}

export function darkStageOf(routes: { name: string; params?: object }[]): DarkStage | null {
  const has = (wanted: keyof Routes): boolean => routes.some(({ name }) => name === wanted);
  if (has('ConfessionMode')) return has('AfterConfession') ? 'afterConfession' : 'mode';
  return routes.some(isNight) ? 'closing' : null;
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library is typed
    interface RootParamList extends Routes {}
  }
}
