import type { BarRange } from '../../domain/types';

/** `startBar` is zero-based and `endBar` is exclusive: 2 and 4 give "Bars 3–4". */
export function formatBarRange({ startBar, endBar }: BarRange): string {
  const firstBarNumber = startBar + 1;
  return endBar > firstBarNumber ? `Bars ${firstBarNumber}–${endBar}` : `Bar ${firstBarNumber}`;
}
