import { memo } from 'react';
import { getClipRange } from '../../../../domain/clip';
import { getAudioFileName } from '../../../../domain/names';
import type { Clip } from '../../../../domain/types';
import { selectClip } from '../../../../engine/editor/selectionCommands';
import { getAccessibilityActionProps } from '../../../accessibility/accessibilityProps';
import { useEditorSession, useEditorState } from '../../session/useEditorSession';
import { BarRangeButton } from '../BarRangeButton';
import { describeBars } from '../describeBars';
import type { GridScale } from '../geometry/dragTargets';
import { getBlockStyle } from '../geometry/rangeStyles';
import { ClipBody } from './ClipBody';
import { listClipActions } from './listClipActions';

/** Primitives and stable objects only, so that an edit or a scroll skips unchanged clips. */
interface ClipButtonProps {
  clip: Clip;
  trackIndex: number;
  trackName: string;
  colorIndex: number;
  isAudible: boolean;
  /** The drag overlay draws a lifted clip. */
  isLifted: boolean;
  mountedStartBar: number;
  mountedEndBar: number;
  scale: GridScale;
}

export const ClipButton = memo(function ClipButton(props: ClipButtonProps) {
  const { clip, trackIndex, trackName, scale } = props;
  const { editor } = useEditorSession();
  const audioFile = useEditorState((state) => state.document.audioFiles[clip.audioFileId]);
  const isMissing = useEditorState((state) => state.missingAudioFileIds.has(clip.audioFileId));
  const isSelected = useEditorState(
    ({ selectedItem }) => selectedItem?.kind === 'clip' && selectedItem.clipId === clip.id,
  );
  const range = getClipRange(clip);

  return (
    <BarRangeButton
      aria-label={`${getAudioFileName(audioFile)}, ${trackName}, ${describeBars(range)}`}
      aria-selected={isSelected}
      accessibilityHint={isMissing ? 'Missing audio' : undefined}
      {...getAccessibilityActionProps(listClipActions(editor, clip, trackIndex))}
      range={range}
      onPress={(barPosition) => selectClip(editor, clip.id, barPosition - clip.startBar)}
      style={[getBlockStyle({ ...range, trackIndex }, scale), props.isLifted && { opacity: 0 }]}
    >
      <ClipBody
        clip={clip}
        colorIndex={props.colorIndex}
        isAudible={props.isAudible}
        mountedRange={{ startBar: props.mountedStartBar, endBar: props.mountedEndBar }}
        scale={scale}
        hasStickyName
      />
    </BarRangeButton>
  );
});
