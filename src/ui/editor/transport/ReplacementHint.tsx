import { findClipToReplace } from '../../../engine/editor/findClipToReplace';
import { Text } from '../../components/Text';
import { getClipName } from '../../messages/describeEdit';
import { useEditorState, useTransportState } from '../useEditorSession';

/** The largest scale at which "Replaces" fits between Record and the position at 360 points. */
const MAX_HINT_SCALE = 1.1;

export function ReplacementHint() {
  const isPlaying = useTransportState((state) => state.status === 'playing');
  const clipName = useEditorState((state) => {
    const clip = findClipToReplace(state, isPlaying);
    return clip && getClipName(state.document, clip);
  });
  if (clipName === undefined) return null;

  return (
    <Text
      variant="caption"
      weight="medium"
      color="record"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_HINT_SCALE}
    >
      {`Replaces\n${clipName}`}
    </Text>
  );
}
