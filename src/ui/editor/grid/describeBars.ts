import type { BarRange } from '../../../domain/types';

/** For accessibility labels: "bar 3" or "bars 1 to 2". */
export function describeBars({ startBar, endBar }: BarRange): string {
  return endBar - startBar > 1 ? `bars ${startBar + 1} to ${endBar}` : `bar ${startBar + 1}`;
}
