import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { renameProject } from '../../../domain/edits/projectEdits';
import { Text } from '../../components/Text';
import { Touchable } from '../../controls/Touchable';
import { RenameDialog } from '../../overlays/RenameDialog';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useEditorSession, useEditorState } from '../session/useEditorSession';

export function ProjectName() {
  const { editor } = useEditorSession();
  const name = useEditorState((state) => state.document.project.name);
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint="Renames the project"
        isDisabled={isTakeActive}
        isDimmedWhenDisabled={false}
        onPress={() => setIsRenaming(true)}
        style={styles.touchArea}
      >
        <Text variant="button" numberOfLines={1}>
          {name}
        </Text>
      </Touchable>
      {isRenaming && (
        <RenameDialog
          title="Rename project"
          initialName={name}
          onSubmit={(text) => editor.applyEdit((draft) => renameProject(draft, text))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
