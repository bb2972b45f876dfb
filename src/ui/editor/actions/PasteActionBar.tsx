import Check from 'lucide-react-native/icons/check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { StyleSheet, View } from 'react-native';
import type { Clip } from '../../../domain/types';
import { discardCopiedClip, pasteAtSelectedCell } from '../../../engine/editor/clipCommands';
import { Text } from '../../components/Text';
import { describeArmedTrack, getClipName } from '../../messages/describeEdit';
import { runAction } from '../../messages/runAction';
import { useEditorSession, useEditorState } from '../session/useEditorSession';
import { ActionBar } from './ActionBar';

export function PasteActionBar({ copiedClip }: { copiedClip: Clip }) {
  const { editor } = useEditorSession();
  const clipName = useEditorState((state) => getClipName(state.document, copiedClip));
  const selectedBar = useEditorState((state) => state.selectedBar);
  const trackName = useEditorState(describeArmedTrack);

  const items = [
    {
      icon: ClipboardPaste,
      label: 'Paste',
      onPress: () => runAction(() => pasteAtSelectedCell(editor)),
    },
    { icon: Check, label: 'Done', onPress: () => discardCopiedClip(editor) },
  ];

  return (
    <ActionBar items={items}>
      <View accessible style={styles.description}>
        <Text weight="semibold" numberOfLines={1}>
          {`Copied ${clipName}`}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {`To bar ${selectedBar + 1} on ${trackName}`}
        </Text>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ description: { width: '64%', paddingLeft: 14 } });
