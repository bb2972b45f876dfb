import type { OutputRoute } from '../../domain/types';

export const OUTPUT_ROUTE_NAMES: Record<OutputRoute, string> = {
  speaker: 'Phone speaker',
  wired: 'Wired headphones',
  bluetooth: 'Bluetooth',
};
