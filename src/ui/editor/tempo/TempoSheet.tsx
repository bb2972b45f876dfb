import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyTakeTempo,
  countPickupBars,
  type TakeTempo,
} from '../../../domain/edits/takeTempoEdits';
import type { Clip, ProjectTiming } from '../../../domain/types';
import { applyPlacement } from '../../../engine/editor/clipCommands';
import type { TakeAnalysis } from '../../../engine/freeTake/analyzeTake';
import { ProgressBar } from '../../components/ProgressBar';
import { Button } from '../../controls/Button';
import { formatBpm } from '../../format/formatBpm';
import { runAction } from '../../messages/runAction';
import { Sheet } from '../../overlays/Sheet';
import { useOverlay } from '../../overlays/useOverlay';
import { useEditorSession } from '../session/useEditorSession';
import { BarLimitNotice } from './BarLimitNotice';
import { CONTROLS_HEIGHT, TempoControls } from './TempoControls';
import { TempoPanel } from './TempoPanel';
import { useTakeAnalysis } from './useTakeAnalysis';
import { useTempoDraft } from './useTempoDraft';
import { useTempoPlayback } from './useTempoPlayback';

function getHeading(analysis: TakeAnalysis | null, tempo: TakeTempo | null, timing: ProjectTiming) {
  if (!analysis) return { title: 'Finding the tempo…', subtitle: 'Your take is saved.' };
  return {
    title:
      analysis.bpm === null ? 'No steady pulse found' : `Sounds like ${formatBpm(analysis.bpm)}`,
    subtitle: tempo
      ? `Drag the marker if bar ${countPickupBars(tempo, timing) + 1} starts somewhere else.`
      : 'Play it and tap along, or type the tempo.',
  };
}

/** Suggests a tempo and a downbeat for `clip`, a take that was recorded without either. */
export function TempoSheet({ clip, onClose }: { clip: Clip; onClose: () => void }) {
  const { editor } = useEditorSession();
  const overlay = useOverlay(onClose);
  // A snapshot, because Undo can remove the clip while the sheet closes.
  const [document] = useState(() => editor.store.getState().document);
  const audioFile = document.audioFiles[clip.audioFileId];
  const { analysis, progress } = useTakeAnalysis(audioFile, overlay.close);
  const tempoDraft = useTempoDraft(analysis);
  const { tempo } = tempoDraft;
  const playback = useTempoPlayback(overlay, document, clip, tempo);

  function acceptTempo() {
    if (tempo) applyPlacement(editor, (draft) => applyTakeTempo(draft, clip.id, tempo));
    overlay.close();
  }

  return (
    <Sheet
      {...getHeading(analysis, tempo, document.project)}
      overlay={overlay}
      // A stray tap must not discard a corrected tempo or downbeat.
      canCloseFromBackdrop={false}
      isContentPanningEnabled={false}
      footer={
        <View style={styles.buttonRow}>
          <Button label="Skip" variant="secondary" onPress={overlay.close} style={styles.skip} />
          <Button
            label={tempo ? `Use ${formatBpm(tempo.bpm)}` : 'Use tempo'}
            isDisabled={!tempo}
            onPress={() => runAction(acceptTempo)}
            style={styles.accept}
          />
        </View>
      }
    >
      <TempoPanel
        document={document}
        clip={clip}
        analysis={analysis}
        tempoDraft={tempoDraft}
        isPlaying={playback.isPlaying}
        onMarkerRelease={playback.restartIfPlaying}
      />
      {tempo && <BarLimitNotice document={document} clipId={clip.id} tempo={tempo} />}
      {analysis ? (
        <TempoControls
          tempoDraft={tempoDraft}
          isPlaying={playback.isPlaying}
          onPlayPress={playback.togglePlayback}
        />
      ) : (
        <View style={styles.progress}>
          <ProgressBar label="Finding the tempo" progress={progress} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Never wraps, because the Tap button must stay in place while the tempo's label changes.
  buttonRow: { flexDirection: 'row', gap: 10 },
  skip: { flex: 1 },
  accept: { minWidth: '48.5%' },
  progress: { height: CONTROLS_HEIGHT, justifyContent: 'center' },
});
