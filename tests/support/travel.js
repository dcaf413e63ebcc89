// Hermes keeps the time zone that it started in. `global.setTimeZone` moves the engine at once, and
// these move only the phone, until the app reloads.
import { kill, launch } from './phone';
import { connections } from './standIns/disk';
import { clearLastNotificationResponse } from './standIns/notifications';
import { disk } from './standIns/sqlite';
import { system } from './standIns/system';

export function flyTo(zone) {
  const flight = {
    reloads: 0,
    /** Starts the new engine, once the app has asked for it. */
    async finishReload() {
      expect(flight).toMatchObject({ reloads: 1, leftOpen: [] });
      await kill();
      clearLastNotificationResponse();
      global.setTimeZone(zone);
      await launch();
    },
  };
  system.zone = zone;
  system.onReload = async () => {
    flight.reloads++;
    // Android's reload does not close these.
    flight.leftOpen = [...connections.values()];
    // Whatever is not stored by now is gone.
    disk.crash();
  };
  return flight;
}
