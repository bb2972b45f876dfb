import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/Screen';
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

  return (
    <Screen hasBottomBar>
      <TopBar onOpenNotes={() => setIsNotesPanelOpen(true)} />
      <TempoBar bpmFieldRef={bpmFieldRef} />
      <View style={styles.area}>
        <View style={styles.area}>
          <Grid />
          <CountInOverlay isNotesPanelOpen={isNotesPanelOpen} />
        </View>
        {isNotesPanelOpen ? (
          <NotesPanel onClose={() => setIsNotesPanelOpen(false)} />
        ) : (
          <>
            <EmptyProjectHint />
            <CalibrationOffer />
          </>
        )}
        <SelectionActionBar />
      </View>
      <TransportBar onBeforeStart={() => bpmFieldRef.current?.submitText()} />
    </Screen>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
