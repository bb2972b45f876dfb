import { View } from 'react-native';
import { findClipToReplace } from '../../../engine/editor/findClipToReplace';
import { Text } from '../../components/Text';
import { getClipName } from '../../messages/describeEdit';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/metrics';
import { useEditorState, useTransportState } from '../session/useEditorSession';

/** Sits on the transport's top edge, above Record, where a name has the whole width. */
export function ReplacementHint() {
  const styles = useStyles();
  const nextBar = useTransportState((state) =>
    state.status === 'playing' ? Math.ceil(state.playheadBar) : null,
  );
  const clipName = useEditorState((state) => {
    const clip = findClipToReplace(state, nextBar);
    return clip && getClipName(state.document, clip);
  });
  if (clipName === undefined) return null;

  return (
    <View style={styles.layer}>
      <View style={styles.pill}>
        <Text
          variant="tiny"
          weight="semibold"
          color="record"
          numberOfLines={1}
          ellipsizeMode="middle"
        >{`Replaces ${clipName}`}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    top: -9,
    left: 32,
    right: 32,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    height: 21,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
