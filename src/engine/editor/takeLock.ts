import type { Patch } from 'immer';
import { AppError } from '../../domain/errors';
import type { Project, Track } from '../../domain/types';

const FIELDS_EDITABLE_DURING_TAKE: ReadonlySet<unknown> = new Set<keyof Project | keyof Track>([
  'volume',
  'muted',
  'solo',
  'metronomeOn',
  'notes',
]);

export function assertEditableDuringTake(patches: Patch[]): void {
  const lockedPatch = patches.find(({ path }) => !FIELDS_EDITABLE_DURING_TAKE.has(path.at(-1)));
  if (lockedPatch) {
    throw new AppError(
      { code: 'editDuringTake' },
      `${lockedPatch.path.join('.')} must not change while isTakeActive is true`,
    );
  }
}
