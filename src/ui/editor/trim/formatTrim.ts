import { roundToTenth } from '../../../domain/numbers';
import { formatCount } from '../../format/formatCount';

/** Beat 0 is "1.1". The bar before it is bar 0. */
export function formatBeatLabel(beatIndex: number, beatsPerBar: number): string {
  const barIndex = Math.floor(beatIndex / beatsPerBar);
  return `${barIndex + 1}.${beatIndex - barIndex * beatsPerBar + 1}`;
}

/** To a tenth of a beat: "1 bar 3 beats", "2 bars", "2.5 beats". */
export function formatBarsAndBeats(beatCount: number, beatsPerBar: number): string {
  const roundedBeatCount = roundToTenth(beatCount);
  if (roundedBeatCount === 0) return '< 0.1 beat';
  const barCount = Math.floor(roundedBeatCount / beatsPerBar);
  const remainingBeatCount = roundToTenth(roundedBeatCount - barCount * beatsPerBar);
  if (barCount === 0) return formatCount(remainingBeatCount, 'beat');
  if (remainingBeatCount === 0) return formatCount(barCount, 'bar');
  // With a no-break space, a long text wraps between the bars and the beats.
  const beatsText = formatCount(remainingBeatCount, 'beat').replace(' ', '\u00a0');
  return `${formatCount(barCount, 'bar')} ${beatsText}`;
}
