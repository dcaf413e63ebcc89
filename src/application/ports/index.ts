import type { Billing } from './billing';
import type { Clock, Device, DeviceLock } from './device';
import type { Reminders } from './reminders';
import type { Storage } from './storage';

export interface Ports {
  storage: Storage;
  notifier: Reminders;
  billing: Billing;
  lock: DeviceLock;
  device: Device;
  clock: Clock;
}
