import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { OutputRoute } from '../../../domain/types';
import { Screen } from '../../components/Screen';
import { IconButton } from '../../controls/IconButton';
import { useEngine } from '../../hooks/useEngine';
import { useTask } from '../../hooks/useTask';
import { runAction } from '../../messages/runAction';
import type { RootScreenProps } from '../../navigation/routes';
import { useMicrophoneAccess } from '../../permission/useMicrophoneAccess';
import { useToastCover } from '../../toast/useToastCover';
import { CalibrationFailure } from './CalibrationFailure';
import { CalibrationInstructions } from './CalibrationInstructions';
import { runCalibration, type CalibrationOutcome } from './calibrationOutcome';
import { CalibrationProgress } from './CalibrationProgress';
import { CalibrationResult } from './CalibrationResult';

export function CalibrationScreen({ navigation }: RootScreenProps<'Calibration'>) {
  const engine = useEngine();
  const requestMicrophoneAccess = useMicrophoneAccess();
  const { progress, runTask, cancelTask } = useTask();
  const [outcome, setOutcome] = useState<CalibrationOutcome | null>(null);
  useToastCover();

  function startMeasurement() {
    runAction(async () => {
      if (!(await requestMicrophoneAccess())) return;
      await runTask(async (control) => setOutcome(await runCalibration(engine, control)));
    });
  }

  function saveLatency(route: OutputRoute, latencyMs: number) {
    engine.settings.setRouteLatency(route, latencyMs);
    navigation.goBack();
  }

  function renderStep() {
    if (progress !== null) return <CalibrationProgress progress={progress} onCancel={cancelTask} />;
    if (outcome === null) return <CalibrationInstructions onStart={startMeasurement} />;
    if (outcome.status !== 'measured') {
      return <CalibrationFailure outcome={outcome} onRetry={startMeasurement} />;
    }
    return (
      <CalibrationResult
        {...outcome}
        onAccept={() => runAction(() => saveLatency(outcome.route, outcome.latencyMs))}
        onRetry={startMeasurement}
      />
    );
  }

  return (
    <Screen leading={<IconButton icon={X} label="Close" onPress={navigation.goBack} />}>
      {renderStep()}
    </Screen>
  );
}
