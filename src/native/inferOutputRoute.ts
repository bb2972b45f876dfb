import type { OutputRoute } from '../domain/types';

// iOS reports an AVAudioSession port type. Android reports a name, or `Other (<AudioDeviceInfo type>)`.
const BLUETOOTH_CATEGORIES = new Set([
  'AirPlay', // Wireless, so it needs the latency range of Bluetooth.
  'BluetoothA2DPOutput',
  'BluetoothHFP',
  'BluetoothLE',
  'Bluetooth A2DP',
  'Other (23)', // TYPE_HEARING_AID
  'Other (26)', // TYPE_BLE_HEADSET
  'Other (27)', // TYPE_BLE_SPEAKER
]);

const WIRED_CATEGORIES = new Set([
  'Headphones',
  'LineOut',
  'USBAudio',
  'Wired Headphones',
  'Wired Headset',
  'Other (5)', // TYPE_LINE_ANALOG
  'Other (11)', // TYPE_USB_DEVICE
  'Other (22)', // TYPE_USB_HEADSET
]);

/**
 * iOS lists only the output in use. Android lists every connected output, and plays media on an
 * external one when it has one.
 */
export function inferOutputRoute(outputs: readonly { category: string }[]): OutputRoute {
  if (outputs.some(({ category }) => BLUETOOTH_CATEGORIES.has(category))) return 'bluetooth';
  if (outputs.some(({ category }) => WIRED_CATEGORIES.has(category))) return 'wired';
  return 'speaker';
}
