import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Headphones from 'lucide-react-native/icons/headphones';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import type { OutputRoute } from '../../../domain/types';
import { CALIBRATION_CLICK_COUNT } from '../../../engine/calibration/measureRouteLatency';
import { Card } from '../../components/Card';
import { StatusView } from '../../components/StatusView';
import { Text } from '../../components/Text';
import type { IconComponent } from '../../components/types';
import { Button } from '../../controls/Button';
import { OUTPUT_ROUTE_NAMES } from '../outputRouteNames';
import { useOutputRoute } from '../useOutputRoute';

const INSTRUCTIONS: Record<OutputRoute, { icon: IconComponent; steps: string[] }> = {
  speaker: {
    icon: Volume2,
    steps: ['Put the phone somewhere quiet.', 'Turn the volume up.'],
  },
  wired: {
    icon: Headphones,
    steps: [
      'Take your headphones off and turn the volume up.',
      'Hold one earpiece against the microphone.',
    ],
  },
  bluetooth: {
    icon: Bluetooth,
    steps: [
      'Take your headphones off and turn the volume up.',
      "Hold one earpiece, or your speaker, against the phone's microphone.",
    ],
  },
};

export function CalibrationInstructions({ onStart }: { onStart: () => void }) {
  const route = useOutputRoute();
  if (route === null) return null;

  const { icon, steps } = INSTRUCTIONS[route];
  return (
    <StatusView
      icon={icon}
      tone="accent"
      title="Keep layers in time"
      message={`The app plays ${CALIBRATION_CLICK_COUNT} clicks and measures how late the microphone hears them.`}
      actions={<Button label="Start" onPress={onStart} />}
    >
      <View style={styles.steps}>
        <Card label={OUTPUT_ROUTE_NAMES[route]}>
          {steps.map((step, stepIndex) => (
            <View key={step} accessible style={styles.step}>
              <Text weight="bold" color="accentText" isTabular>
                {stepIndex + 1}
              </Text>
              <Text style={styles.stepText}>{step}</Text>
            </View>
          ))}
        </Card>
      </View>
    </StatusView>
  );
}

const styles = StyleSheet.create({
  steps: { alignSelf: 'stretch', marginTop: 12 },
  step: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  stepText: { flex: 1 },
});
