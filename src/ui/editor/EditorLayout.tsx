import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/Screen';
import { useIsKeyboardVisible } from '../keyboard/useIsKeyboardVisible';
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
  const [notesStatus, setNotesStatus] = useState<'closed' | 'open' | 'focused'>('closed');
  const isNotesPanelOpen = notesStatus !== 'closed';
  // On a small phone, the keyboard and all of the bars would leave the notes less than one line.
  const isTypingNotes = useIsKeyboardVisible() && notesStatus === 'focused';

  return (
    <Screen hasBottomBar>
      <TopBar onOpenNotes={() => setNotesStatus('open')} />
      {!isTypingNotes && <TempoBar bpmFieldRef={bpmFieldRef} />}
      <View style={styles.area}>
        <View style={styles.area}>
          <Grid />
          <CountInOverlay isNotesPanelOpen={isNotesPanelOpen} />
        </View>
        {isNotesPanelOpen ? (
          <NotesPanel
            isTyping={isTypingNotes}
            onFocusChange={(isFocused) => setNotesStatus(isFocused ? 'focused' : 'open')}
            onClose={() => setNotesStatus('closed')}
          />
        ) : (
          <>
            <EmptyProjectHint />
            <CalibrationOffer />
          </>
        )}
        {!isTypingNotes && <SelectionActionBar />}
      </View>
      <TransportBar onBeforeStart={() => bpmFieldRef.current?.submitText()} />
    </Screen>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
