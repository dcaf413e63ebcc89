// expo-notifications, with the habits of each platform that its source shows.
import { Platform } from 'react-native';

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const IosAuthorizationStatus = { PROVISIONAL: 3 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const android = Platform.OS === 'android';
let handler, lastResponse, tapListeners;

export const notifications = {
  /** Fires what is due. With the app in front, its handler decides what is shown. */
  async deliverDue() {
    for (const [id, request] of notifications.pending) {
      if (request.trigger.date > Date.now() || !notifications.alarms.has(id)) continue;
      notifications.pending.delete(id);
      const behaviour = await handler?.handleNotification({ request });
      if (!behaviour || behaviour.shouldShowBanner || behaviour.shouldShowList) {
        notifications.tray.set(id, request);
      }
      if (!behaviour || behaviour.shouldPlaySound) notifications.sounds++;
    }
  },

  tap() {
    lastResponse = { actionIdentifier: 'default' };
    tapListeners.forEach((listener) => listener(lastResponse));
  },

  /** Android goes on listing requests whose alarms are gone. */
  forceStop: () => notifications.alarms.clear(),

  times: () => [...notifications.pending.values()].map(({ trigger }) => trigger.date).sort(),
};

export function resetNotifications() {
  Object.assign(notifications, {
    /** unasked, granted, denied, provisional (iOS) or switchedOff (Android). */
    permission: 'unasked',
    permissionChecks: 0,
    /** What the person says to the dialog. It may be a promise. */
    answer: 'granted',
    requests: [],
    failing: false,
    channels: new Map(),
    pending: new Map(),
    alarms: new Set(),
    tray: new Map(),
    sounds: 0,
    everScheduled: [],
  });
  handler = lastResponse = null;
  tapListeners = new Set();
}

export async function getPermissionsAsync() {
  const { permission } = notifications;
  notifications.permissionChecks++;
  const refusal = android || permission === 'denied' ? 'denied' : 'undetermined';
  return {
    status: permission === 'granted' ? 'granted' : refusal,
    granted: permission === 'granted' || permission === 'switchedOff',
    canAskAgain: permission !== 'denied',
    ...(!android && {
      ios: { status: { unasked: 0, denied: 1, granted: 2, provisional: 3 }[permission] },
    }),
  };
}

export async function requestPermissionsAsync(options) {
  if (android && notifications.channels.size === 0) return getPermissionsAsync();
  notifications.requests.push(options);
  if (notifications.permission === 'unasked') notifications.permission = await notifications.answer;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id, channel) {
  if (!notifications.channels.has(id)) notifications.channels.set(id, { ...channel });
  return notifications.channels.get(id);
}

export async function scheduleNotificationAsync(request) {
  if (notifications.failing) throw new Error('Failed to schedule the notification');
  notifications.everScheduled.push(request);
  const { identifier, trigger } = request;
  if (!trigger.type) notifications.tray.set(identifier, request);
  else if (trigger.date > Date.now()) {
    notifications.pending.set(identifier, request);
    notifications.alarms.add(identifier);
  } else if (!android) throw new Error('time interval must be greater than 0');
  return identifier;
}

export const cancelScheduledNotificationAsync = async (id) => notifications.pending.delete(id);
export const dismissNotificationAsync = async (id) => notifications.tray.delete(id);
export const getAllScheduledNotificationsAsync = async () => [...notifications.pending.values()];
export const getPresentedNotificationsAsync = async () =>
  [...notifications.tray.values()].map((request) => ({ request }));
export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function setNotificationHandler(next) {
  handler = next;
}

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
