// The records that expo-notifications hands back, in full.
import type * as Library from 'expo-notifications';
import { Platform } from 'react-native';

export type PermissionState =
  | 'unasked'
  | 'granted'
  | 'denied'
  /** iOS only. */
  | 'provisional'
  /** Android 13 after one "Don't allow", or after the switch in its settings was turned off. */
  | 'deniedOnce'
  /** Android 13 with the permission held and notifications disabled all the same. */
  | 'switchedOff';

const IOS_STATUS = {
  unasked: 0,
  denied: 1,
  deniedOnce: 1,
  switchedOff: 1,
  granted: 2,
  provisional: 3,
};

export function permissionRecord(state: PermissionState): Library.NotificationPermissionsStatus {
  const android = Platform.OS === 'android';
  // Android says "denied" whenever notifications are off, and so gives the same record before it has
  // asked as after one refusal (NotificationPermissionsModule.kt, PermissionsService.kt). iOS calls
  // provisional permission undetermined (ExpoNotificationsPermissionsRequester.swift).
  const withheld = android || state === 'denied' ? 'denied' : 'undetermined';
  return {
    status: (state === 'granted' ? state : withheld) as Library.PermissionStatus,
    granted: state === 'granted' || state === 'switchedOff',
    canAskAgain: state !== 'denied',
    expires: 'never',
    ...(!android && {
      ios: {
        status: IOS_STATUS[state],
        alertStyle: 1,
        allowsAlert: null,
        allowsAnnouncements: null,
        allowsBadge: null,
        allowsCriticalAlerts: null,
        allowsDisplayInCarPlay: null,
        allowsDisplayInNotificationCenter: null,
        allowsDisplayOnLockScreen: null,
        allowsPreviews: null,
        allowsSound: null,
        providesAppNotificationSettings: null,
      },
    }),
  };
}

export function channelRecord(
  id: string,
  { name, importance, showBadge = true }: Library.NotificationChannelInput,
): Library.NotificationChannel {
  const flags = { enforceAudibility: false, requestHardwareAudioVideoSynchronization: false };
  return {
    id,
    name,
    importance,
    showBadge,
    audioAttributes: { usage: 5, contentType: 4, flags },
    bypassDnd: false,
    description: null,
    enableLights: false,
    enableVibrate: false,
    lightColor: '#00000000',
    lockscreenVisibility: 0,
    sound: 'default',
    vibrationPattern: null,
  };
}

export type Scheduled = Library.NotificationRequestInput & {
  identifier: string;
  trigger: Library.DateTriggerInput & { date: number };
};

/** The date cannot be read back: iOS holds only an interval (TriggerRecords.swift). */
export function requestRecord({ identifier, content }: Scheduled): Library.NotificationRequest {
  const { title = null, subtitle = null, body = null } = content;
  return {
    identifier,
    content: { title, subtitle, body, categoryIdentifier: null, sound: null },
    trigger: { type: 'unknown' },
  };
}

export function notificationRecord(request: Scheduled): Library.Notification {
  return { date: request.trigger.date, request: requestRecord(request) };
}
