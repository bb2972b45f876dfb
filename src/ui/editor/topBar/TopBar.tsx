import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../controls/IconButton';
import { runAction } from '../../messages/runAction';
import { useRootNavigation } from '../../navigation/routes';
import { useEditorSession, useEditorState } from '../session/useEditorSession';
import { MoreMenu } from './MoreMenu';
import { ProjectName } from './ProjectName';

export function TopBar({ onOpenNotes }: { onOpenNotes: () => void }) {
  const navigation = useRootNavigation();
  const { editor } = useEditorSession();
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const hasUndoStep = useEditorState(({ history }) => history.undoSteps.length > 0);
  const hasRedoStep = useEditorState(({ history }) => history.redoSteps.length > 0);

  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeft} iconSize={26} label="Back" onPress={navigation.goBack} />
      <ProjectName />
      <IconButton
        icon={Undo2}
        label="Undo"
        isDisabled={isTakeActive || !hasUndoStep}
        onPress={() => runAction(editor.undoEdit)}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        isDisabled={isTakeActive || !hasRedoStep}
        onPress={() => runAction(editor.redoEdit)}
      />
      <MoreMenu onOpenNotes={onOpenNotes} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 4, paddingTop: 3 },
});
