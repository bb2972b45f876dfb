import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/Screen';
import { useToastInset } from '../toast/useToastInset';
import { SelectionActionBar } from './actions/SelectionActionBar';
import { CalibrationOffer } from './CalibrationOffer';
import { EmptyProjectHint } from './EmptyProjectHint';
import { Grid } from './grid/Grid';
import { NotesPanel } from './NotesPanel';
import type { BpmFieldHandle } from './topBar/BpmField';
import { TempoBar } from './topBar/TempoBar';
import { TopBar } from './topBar/TopBar';
import { CountInOverlay } from './transport/CountInOverlay';
import { TransportBar } from './transport/TransportBar';

export function EditorLayout() {
  const bpmFieldRef = useRef<BpmFieldHandle>(null);
  const [isNotesPanelOpen, setIsNotesPanelOpen] = useState(false);
  const [panelHeight, setPanelHeight] = useState(0);
  useToastInset(panelHeight);

  return (
    <Screen hasBottomBar>
      <TopBar onOpenNotes={() => setIsNotesPanelOpen(true)} />
      <TempoBar bpmFieldRef={bpmFieldRef} />
      <View style={styles.grid}>
        <Grid />
        <SelectionActionBar />
        <CountInOverlay isNotesPanelOpen={isNotesPanelOpen} />
      </View>
      {!isNotesPanelOpen && <EmptyProjectHint />}
      <View
        style={styles.panel}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        {isNotesPanelOpen && <NotesPanel onClose={() => setIsNotesPanelOpen(false)} />}
        <CalibrationOffer />
      </View>
      <TransportBar onBeforeStart={() => bpmFieldRef.current?.submitText()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  panel: { flexShrink: 1 },
});
