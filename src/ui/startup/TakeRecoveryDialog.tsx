import { useState } from 'react';
import { getAudioFileName } from '../../domain/names';
import type { TakeRecovery } from '../../engine/recording/recoverPendingTakes';
import { Text } from '../components/Text';
import { Button } from '../controls/Button';
import { useEngine } from '../hooks/useEngine';
import { Dialog } from '../overlays/Dialog';
import { useOverlay } from '../overlays/useOverlay';

function describeRecovery(recovery: TakeRecovery): string {
  if (recovery.status === 'failed') {
    return 'Its audio is safe. Free some space, then reopen the app.';
  }
  const takeName = getAudioFileName(recovery.audioFile);
  return recovery.isPlaced
    ? `${takeName} is back on the grid in “${recovery.projectName}”.`
    : `${takeName} is under Takes in “${recovery.projectName}”, because its bars aren't free.`;
}

/** Shows once after a launch that found an unfinished take. */
export function TakeRecoveryDialog() {
  const { takeRecoveries } = useEngine();
  const [isOpen, setIsOpen] = useState(takeRecoveries.length > 0);
  const overlay = useOverlay(() => setIsOpen(false));
  if (!isOpen) return null;

  const hasFailure = takeRecoveries.some(({ status }) => status === 'failed');
  return (
    <Dialog
      overlay={overlay}
      title={hasFailure ? 'Unfinished take' : 'Take recovered'}
      footer={<Button label="OK" onPress={overlay.close} />}
    >
      <Text color="textMuted">The app closed before saving it.</Text>
      <Text>{takeRecoveries.map(describeRecovery).join('\n')}</Text>
    </Dialog>
  );
}
