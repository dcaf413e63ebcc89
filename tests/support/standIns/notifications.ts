// expo-notifications, with the habits of each platform that its source shows.
import type * as Library from 'expo-notifications';
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
import { AppState, Platform } from 'react-native';

import { createDelay } from './delay';
import {
  channelRecord,
  notificationRecord,
  permissionRecord,
  requestRecord,
  type PermissionState,
  type Scheduled,
} from './notificationShapes';
import { setAppState } from './system';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { IosAuthorizationStatus } from 'expo-notifications/build/NotificationPermissions.types';
export { SchedulableTriggerInputTypes };

const android = Platform.OS === 'android';
const tapListeners = new Set<(response: Library.NotificationResponse) => void>();
let handler: Library.NotificationHandler | null = null;
let lastResponse: Library.NotificationResponse | null = null;
let delay = createDelay();

const newState = () => ({
  permission: 'unasked' as PermissionState,
  /** What the person says to the dialog. */
  answer: 'granted' as 'granted' | 'denied' | Promise<'granted' | 'denied'>,
  requests: [] as unknown[],
  /** Scheduling rejects. */
  failing: false,
  /** No call is answered until `answerLate`. */
  hanging: false,
  /**
   * Milliseconds for which a due alarm is held back. It stays listed until it fires, as Android's
   * inexact ones do (ExpoSchedulingDelegate.kt).
   */
  lateBy: 0,
  channels: new Map<string, Library.NotificationChannel>(),
  pending: new Map<string, Scheduled>(),
  alarms: new Set<string>(),
  tray: new Map<string, Scheduled>(),
  sounds: 0,
  everScheduled: [] as Library.NotificationRequestInput[],
});

function unschedule(id: string): void {
  notifications.pending.delete(id);
  notifications.alarms.delete(id);
}

/** The handler is asked only while the app is in front (ExpoHandlingDelegate.kt). */
async function present(request: Scheduled): Promise<void> {
  const asked = AppState.currentState === 'background' ? null : handler;
  const behaviour = await asked?.handleNotification(notificationRecord(request));
  if (!behaviour || behaviour.shouldShowBanner || behaviour.shouldShowList) {
    notifications.tray.set(request.identifier, request);
  }
  if (!behaviour || behaviour.shouldPlaySound) notifications.sounds++;
}

export const notifications = {
  ...newState(),

  /** Fires what is due. */
  async deliverDue(): Promise<void> {
    for (const [id, request] of notifications.pending) {
      const due = request.trigger.date + notifications.lateBy <= Date.now();
      if (!due || !notifications.alarms.has(id)) continue;
      unschedule(id);
      await present(request);
    }
  },

  tap(): void {
    const trigger = { type: SchedulableTriggerInputTypes.DATE, date: Date.now() } as const;
    const response = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: notificationRecord({ identifier: 'tapped', content: {}, trigger }),
    };
    lastResponse = response;
    tapListeners.forEach((listener) => listener(response));
  },

  /** Android goes on listing requests whose alarms are gone (SharedPreferencesNotificationsStore.kt). */
  forceStop: (): void => notifications.alarms.clear(),

  answerLate(): void {
    notifications.hanging = false;
    delay.release();
  },

  times: (): number[] =>
    [...notifications.pending.values()].map(({ trigger }) => trigger.date).sort(),
};

export function resetNotifications(): void {
  Object.assign(notifications, newState());
  handler = lastResponse = null;
  delay = createDelay();
  tapListeners.clear();
}

export const getPermissionsAsync: typeof Library.getPermissionsAsync = async () => {
  if (notifications.hanging) await delay.wait();
  return permissionRecord(notifications.permission);
};

export const requestPermissionsAsync: typeof Library.requestPermissionsAsync = async (options) => {
  const before = notifications.permission;
  notifications.requests.push(options);
  if (before === 'unasked' || before === 'deniedOnce') {
    // Android's question is another activity, which pauses the app (PermissionsService.kt).
    setAppState(android ? 'background' : 'inactive');
    const answer = await notifications.answer;
    const firstRefusal = android && before === 'unasked' && answer === 'denied';
    notifications.permission = firstRefusal ? 'deniedOnce' : answer;
    setAppState('active');
  }
  return getPermissionsAsync();
};

export const setNotificationChannelAsync: typeof Library.setNotificationChannelAsync = async (
  id,
  input,
) => {
  if (!android) return null;
  if (notifications.hanging) await delay.wait();
  // What the person has set for a channel wins (AndroidXNotificationsChannelManager.java).
  const channel = notifications.channels.get(id) ?? channelRecord(id, input);
  notifications.channels.set(id, channel);
  return channel;
};

/** It never checks permission, and an identifier in use replaces its request. */
export const scheduleNotificationAsync: typeof Library.scheduleNotificationAsync = async (
  input,
) => {
  if (notifications.hanging) await delay.wait();
  if (notifications.failing) throw new Error('Failed to schedule the notification');
  notifications.everScheduled.push(input);
  const request = input as Scheduled;
  const { identifier, trigger } = request;
  // Without a type it is shown at once (scheduleNotificationAsync.ts).
  if (!trigger.type) await present(request);
  else if (trigger.date > Date.now()) {
    notifications.pending.set(identifier, request);
    notifications.alarms.add(identifier);
  }
  // A past time removes the request of that identifier, even one whose alarm is only late, and
  // still resolves (ExpoSchedulingDelegate.kt). iOS refuses it (TriggerRecords.swift).
  else if (android) unschedule(identifier);
  else throw new Error('time interval must be greater than 0');
  return identifier;
};

export const cancelScheduledNotificationAsync: typeof Library.cancelScheduledNotificationAsync =
  async (id) => {
    if (notifications.hanging) await delay.wait();
    unschedule(id);
  };

export const dismissNotificationAsync: typeof Library.dismissNotificationAsync = async (id) =>
  void notifications.tray.delete(id);

export const getAllScheduledNotificationsAsync: typeof Library.getAllScheduledNotificationsAsync =
  async () => {
    if (notifications.hanging) await delay.wait();
    return [...notifications.pending.values()].map(requestRecord);
  };

export const getPresentedNotificationsAsync: typeof Library.getPresentedNotificationsAsync =
  async () => [...notifications.tray.values()].map(notificationRecord);

/** It belongs to the native module, and so goes with a reload (NotificationsEmitter.kt). */
export const getLastNotificationResponse: typeof Library.getLastNotificationResponse = () =>
  lastResponse;

export const clearLastNotificationResponse: typeof Library.clearLastNotificationResponse = () => {
  lastResponse = null;
};

export const setNotificationHandler: typeof Library.setNotificationHandler = (next) => {
  handler = next;
};

export const addNotificationResponseReceivedListener: typeof Library.addNotificationResponseReceivedListener =
  (listener) => {
    tapListeners.add(listener);
    return { remove: () => void tapListeners.delete(listener) };
  };
