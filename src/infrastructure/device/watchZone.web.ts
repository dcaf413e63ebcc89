/** A browser's engine follows the device's zone by itself. */
export function watchZone(): () => boolean {
  return () => false;
}
