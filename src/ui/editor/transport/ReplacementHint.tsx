import { findClipToReplace } from '../../../engine/editor/findClipToReplace';
import { Text } from '../../components/Text';
import { getClipName } from '../../messages/describeEdit';
import { useEditorState, useTransportState } from '../useEditorSession';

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
      // At 360 points, the first word fills the space between Record and the position.
      allowFontScaling={false}
    >
      {`Replaces\n${clipName}`}
    </Text>
  );
}
