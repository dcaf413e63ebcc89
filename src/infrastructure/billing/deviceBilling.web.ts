import type { Billing } from '@/application/ports/billing';

import { createLocalBilling } from './localBilling';

/** The address is the switch: `?store=cancel` or `?store=throw`. Being offline also throws. */
export function createDeviceBilling(): Billing {
  return createLocalBilling(() => {
    const asked = navigator.onLine ? new URLSearchParams(location.search).get('store') : 'throw';
    return asked === 'cancel' || asked === 'throw' ? asked : 'succeed';
  });
}
