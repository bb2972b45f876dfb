import Mic from 'lucide-react-native/icons/mic';
import { countPlayedClicks } from '../../../engine/calibration/measureRouteLatency';
import { StatusView } from '../../components/StatusView';
import { Button } from '../../controls/Button';
import { ClickDots } from './ClickDots';

interface CalibrationProgressProps {
  progress: number;
  onCancel: () => void;
}

export function CalibrationProgress({ progress, onCancel }: CalibrationProgressProps) {
  return (
    <StatusView
      icon={Mic}
      tone="accent"
      title="Listening…"
      message="Stay quiet until the last click."
      actions={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <ClickDots filledCount={countPlayedClicks(progress)} color="accentText" verb="played" />
    </StatusView>
  );
}
