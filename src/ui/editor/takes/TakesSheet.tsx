import { Sheet } from '../../components/Sheet';
import { useOverlay } from '../../components/useOverlay';

export function TakesSheet({ onClose }: { onClose: () => void }) {
  return <Sheet overlay={useOverlay(onClose)} title="Takes" />;
}
