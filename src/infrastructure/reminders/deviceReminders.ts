import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { REMINDER_BODY, type Permission, type Reminders } from '@/application/ports/reminders';

import { requireAhead } from './requireAhead';

const CHANNEL_ID = 'reminders';

/** Creating a channel that exists changes nothing that the person has set for it. */
async function channelIsBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function systemAnswer(): Promise<'granted' | 'denied' | 'mayAsk'> {
  if (await channelIsBlocked()) return 'denied';
  const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  const provisional = ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (status === 'granted' || provisional) return 'granted';
  // Android can leave `granted` true while the app's notifications are switched off.
  return canAskAgain && !granted ? 'mayAsk' : 'denied';
}

async function permission(): Promise<Permission> {
  const found = await systemAnswer();
  if (found !== 'mayAsk') return found;
  // Android 13 answers alike before it has asked and after one refusal. They are off either way.
  return Platform.OS === 'android' ? 'denied' : 'undecided';
}

export function createDeviceReminders(): Reminders {
  return {
    caveat: null,
    permission,
    openSettings: () => Linking.openSettings(),

    async requestPermission() {
      if ((await systemAnswer()) === 'mayAsk') {
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true, allowBadge: false },
        });
      }
      return permission();
    },

    async schedule(at, id) {
      if ((await permission()) !== 'granted') return null;
      requireAhead(at);
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { body: REMINDER_BODY, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async list() {
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      const delivered = await Notifications.getPresentedNotificationsAsync();
      return {
        pending: pending.map(({ identifier }) => identifier),
        delivered: delivered.map(({ request }) => request.identifier),
      };
    },

    listen({ onTap, wantsSilence }) {
      Notifications.setNotificationHandler({
        async handleNotification() {
          const shown = !wantsSilence();
          // On Android, a notification allowed into the list is also allowed to show itself.
          return {
            shouldShowBanner: shown,
            shouldShowList: shown,
            shouldPlaySound: shown,
            shouldSetBadge: false,
          };
        },
      });
      const tapped = (): void => {
        Notifications.clearLastNotificationResponse();
        onTap();
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
      if (Notifications.getLastNotificationResponse()) tapped();
      return () => {
        subscription.remove();
        Notifications.setNotificationHandler(null);
      };
    },
  };
}
