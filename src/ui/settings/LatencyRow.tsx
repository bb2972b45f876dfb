import { useStore } from 'zustand';
import { getLatencyRange, getRouteLatency } from '../../domain/latency';
import { parseDecimal } from '../../domain/numbers';
import { Row } from '../components/Row';
import { useEngine } from '../hooks/useEngine';
import { NumberSettingRow } from './NumberSettingRow';
import { OUTPUT_ROUTE_NAMES } from './outputRouteNames';
import { useOutputRoute } from './useOutputRoute';

const TITLE = 'Latency offset';

export function LatencyRow() {
  const { store, setRouteLatency } = useEngine().settings;
  const settings = useStore(store);
  const route = useOutputRoute();
  if (route === null) return <Row title={TITLE} />;

  const { latencyMs, isEstimate } = getRouteLatency(settings, route);
  const { minimumMs, maximumMs } = getLatencyRange(route);
  const routeName = OUTPUT_ROUTE_NAMES[route];
  return (
    <NumberSettingRow
      // Text that was typed for one route must not be saved to the next.
      key={route}
      title={TITLE}
      subtitle={isEstimate ? `${routeName} (estimate)` : routeName}
      unit="ms"
      keypad="signed"
      value={Math.round(latencyMs)}
      minimum={minimumMs}
      maximum={maximumMs}
      parseText={(text) => Math.round(parseDecimal(text, 'ms'))}
      onSave={(nextLatencyMs) => setRouteLatency(route, nextLatencyMs)}
    />
  );
}
