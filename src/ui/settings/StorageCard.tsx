import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  deleteUnusedAudio,
  measureStorageUsage,
  type StorageUsage,
} from '../../engine/storageUsage';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { RowButton } from '../controls/RowButton';
import { formatByteSize } from '../format/formatByteSize';
import { formatCount } from '../format/formatCount';
import { useEngine } from '../hooks/useEngine';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { showToast } from '../toast/showToast';
import { StorageMeter } from './StorageMeter';

function describeDeletion({ unusedByteCount, unusedFileCount }: StorageUsage): string {
  const consequence = unusedFileCount === 1 ? 'The recording leaves' : 'The recordings leave';
  return `This frees ${formatByteSize(unusedByteCount)}. ${consequence} the Takes list for good.`;
}

export function StorageCard() {
  const engine = useEngine();
  const [usage, setUsage] = useState<StorageUsage | 'loading' | 'failed'>('loading');
  const [isConfirming, setIsConfirming] = useState(false);

  const refreshUsage = useCallback(() => {
    measureStorageUsage(engine).then(setUsage, () => setUsage('failed'));
  }, [engine]);
  useFocusEffect(refreshUsage);

  async function deleteAudio(byteCount: number) {
    await deleteUnusedAudio(engine).finally(refreshUsage);
    showToast({ message: `Freed ${formatByteSize(byteCount)}` });
  }

  if (usage === 'loading' || usage === 'failed') {
    return (
      <Card label="Storage">
        <Row title={usage === 'loading' ? 'Checking storage…' : "Couldn't check storage"} />
        {usage === 'failed' && <RowButton label="Retry" onPress={refreshUsage} />}
      </Card>
    );
  }

  return (
    <>
      <Card label="Storage">
        <StorageMeter usage={usage} />
        <RowButton
          variant="destructive"
          label="Delete unused audio"
          isDisabled={usage.unusedFileCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${formatCount(usage.unusedFileCount, 'unused take')}?`}
          message={describeDeletion(usage)}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteAudio(usage.unusedByteCount)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
