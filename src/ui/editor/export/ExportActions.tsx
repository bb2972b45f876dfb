import { View } from 'react-native';
import type { ExportResult } from '../../../engine/export/exportProject';
import { Button } from '../../controls/Button';
import { ButtonRow } from '../../controls/ButtonRow';
import { useDoubleTapGuard } from '../../doubleTap/useDoubleTapGuard';
import type { ExportState } from './useExport';

interface ExportActionsProps {
  state: ExportState;
  canExport: boolean;
  onStart: () => void;
  onRestart: (gain: number) => void;
  onCancel: () => void;
  onShare: (result: ExportResult) => void;
}

export function ExportActions(props: ExportActionsProps) {
  const guardProps = useDoubleTapGuard(props.state.status);
  return <View {...guardProps}>{renderButtons(props)}</View>;
}

function renderButtons({
  state,
  canExport,
  onStart,
  onRestart,
  onCancel,
  onShare,
}: ExportActionsProps) {
  switch (state.status) {
    case 'idle':
      return <Button label="Export and share" isDisabled={!canExport} onPress={onStart} />;
    case 'rendering':
      return <Button variant="secondary" label="Cancel" onPress={onCancel} />;
    case 'clipped':
      return (
        <ButtonRow>
          <Button variant="secondary" label="Share anyway" onPress={() => onShare(state.result)} />
          <Button label="Lower the level" onPress={() => onRestart(state.loweredGain)} />
        </ButtonRow>
      );
    case 'failed':
      return <Button label="Retry" onPress={() => onRestart(state.gain)} />;
  }
}
