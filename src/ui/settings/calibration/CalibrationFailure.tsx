import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TimerOff from 'lucide-react-native/icons/timer-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { getLatencyRange } from '../../../domain/latency';
import { StatusView } from '../../components/StatusView';
import { Text } from '../../components/Text';
import { Button } from '../../controls/Button';
import { describeError } from '../../messages/describeError';
import type { CalibrationOutcome } from './calibrationOutcome';

type FailedOutcome = Exclude<CalibrationOutcome, { status: 'measured' }>;

function describeOutcome(outcome: FailedOutcome) {
  switch (outcome.status) {
    case 'noSignal':
      return {
        icon: VolumeX,
        title: "Couldn't hear the clicks",
        message:
          outcome.route === 'speaker'
            ? 'Turn the volume up, and make sure nothing covers the speaker or the microphone.'
            : 'Turn the volume up, and hold one earpiece right against the microphone.',
      };
    case 'inconsistent':
      return {
        icon: AudioLines,
        title: "The clicks didn't agree",
        message: 'Find a quieter spot, and keep the phone still while the clicks play.',
      };
    case 'outOfRange': {
      const { maximumMs } = getLatencyRange(outcome.route);
      return {
        icon: TimerOff,
        title: 'The delay is too long',
        message: `The clicks came back ${Math.round(outcome.latencyMs)} ms late, and up to ${maximumMs} ms can be corrected. Turn off any sound effects, or try other headphones.`,
      };
    }
    case 'interrupted':
      return {
        icon: CirclePause,
        title: 'The clicks were interrupted',
        message: 'Stay in the app, and leave headphones as they are until the last click.',
      };
    case 'failed':
      return {
        icon: CircleAlert,
        title: "Couldn't measure",
        message: describeError(outcome.error),
      };
  }
}

interface CalibrationFailureProps {
  outcome: FailedOutcome;
  onRetry: () => void;
}

export function CalibrationFailure({ outcome, onRetry }: CalibrationFailureProps) {
  return (
    <StatusView
      {...describeOutcome(outcome)}
      tone="error"
      actions={<Button label="Measure again" onPress={onRetry} />}
    >
      <Text variant="caption" color="textMuted" isCentered>
        Your latency offset is unchanged.
      </Text>
    </StatusView>
  );
}
