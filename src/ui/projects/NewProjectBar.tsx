import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { runAction } from '../messages/runAction';
import { useMicrophoneAccess } from '../permission/useMicrophoneAccess';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useToastInset } from '../toast/useToastInset';

interface NewProjectBarProps {
  onCreate: (options: { startsFreeTake: boolean }) => void;
}

export function NewProjectBar({ onCreate }: NewProjectBarProps) {
  const styles = useStyles();
  const requestMicrophoneAccess = useMicrophoneAccess();
  const [height, setHeight] = useState(0);
  useToastInset(height);

  async function startFreeTake() {
    if (await requestMicrophoneAccess()) onCreate({ startsFreeTake: true });
  }

  return (
    <View style={styles.bar} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <Button
        icon={Plus}
        label="New project"
        onPress={() => runAction(() => onCreate({ startsFreeTake: false }))}
        style={styles.newProject}
      />
      <Button
        variant="secondary"
        icon={RecordDot}
        label="Record now"
        onPress={() => runAction(startFreeTake)}
        style={styles.recordNow}
      />
    </View>
  );
}

function RecordDot() {
  return <View style={useStyles().recordDot} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, padding: 16, paddingTop: 12 },
  // The main action takes most of the spare width. With large text, each fills its own line.
  newProject: { flexGrow: 10 },
  recordNow: { flexGrow: 1 },
  recordDot: { width: 16, height: 16, borderRadius: 8, backgroundColor: colors.record },
}));
