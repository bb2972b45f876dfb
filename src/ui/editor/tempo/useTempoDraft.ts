import { useState } from 'react';
import type { TakeTempo } from '../../../domain/edits/takeTempoEdits';
import { roundToTenth } from '../../../domain/numbers';
import { parseBpm } from '../../../domain/tempo';
import type { TakeAnalysis } from '../../../engine/freeTake/analyzeTake';
import { describeError } from '../../messages/describeError';

interface BpmEntry {
  bpmText: string;
  /** Not rounded, so that halving and then doubling returns to the same tempo. */
  exactBpm: number | null;
  bpmError: string | null;
}

const EMPTY_ENTRY: BpmEntry = { bpmText: '', exactBpm: null, bpmError: null };

function createEntry(exactBpm: number | null): BpmEntry {
  if (exactBpm === null) return EMPTY_ENTRY;
  return { bpmText: String(roundToTenth(exactBpm)), exactBpm, bpmError: null };
}

function parseEntry(bpmText: string): BpmEntry {
  try {
    return { bpmText, exactBpm: parseBpm(bpmText), bpmError: null };
  } catch (error) {
    return { bpmText, exactBpm: null, bpmError: describeError(error) };
  }
}

/** The user's unsaved changes on top of `analysis`. `tempo` is null without a valid BPM. */
export function useTempoDraft(analysis: TakeAnalysis | null) {
  const [editedEntry, setEntry] = useState<BpmEntry | null>(null);
  const [editedDownbeatFrame, setDownbeatFrame] = useState<number | null>(null);

  const entry = editedEntry ?? createEntry(analysis?.bpm ?? null);
  const downbeatFrame = editedDownbeatFrame ?? analysis?.downbeatFrame ?? 0;
  const tempo: TakeTempo | null =
    analysis && entry.exactBpm !== null
      ? { ...analysis, bpm: roundToTenth(entry.exactBpm), downbeatFrame }
      : null;

  return {
    ...entry,
    tempo,
    downbeatFrame,
    setBpm: (bpm: number) => setEntry(createEntry(bpm)),
    setBpmText: (text: string) => setEntry(parseEntry(text)),
    setDownbeatFrame,
  };
}

export type TempoDraft = ReturnType<typeof useTempoDraft>;
