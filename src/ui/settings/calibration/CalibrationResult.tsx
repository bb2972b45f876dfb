import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import type { OutputRoute } from '../../../domain/types';
import { StatusView } from '../../components/StatusView';
import { Text } from '../../components/Text';
import { Button } from '../../controls/Button';
import { OUTPUT_ROUTE_NAMES } from '../outputRouteNames';
import { ClickDots } from './ClickDots';

interface CalibrationResultProps {
  route: OutputRoute;
  latencyMs: number;
  agreeingClickCount: number;
  onAccept: () => void;
  onRetry: () => void;
}

export function CalibrationResult(props: CalibrationResultProps) {
  const { route, latencyMs, agreeingClickCount, onAccept, onRetry } = props;
  const roundedMs = Math.round(latencyMs);
  const shift = roundedMs < 0 ? `${-roundedMs} ms later` : `${roundedMs} ms earlier`;

  return (
    <StatusView
      icon={Check}
      tone="success"
      figure={
        <View accessible style={styles.figure}>
          <Text variant="display">{roundedMs}</Text>
          <Text variant="headline" color="textMuted">
            ms
          </Text>
        </View>
      }
      title={`${OUTPUT_ROUTE_NAMES[route]} measured`}
      message={`New takes will move ${shift}, so\u00a0they land where you played them.`}
      actions={
        <>
          <Button label={`Use ${roundedMs} ms`} onPress={onAccept} />
          <Button variant="plain" label="Measure again" onPress={onRetry} />
        </>
      }
    >
      <ClickDots filledCount={agreeingClickCount} color="success" verb="agreed" />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 8, marginBottom: -6 },
});
