import * as DocumentPicker from '@react-native-documents/picker';
import * as FileSystem from 'expo-file-system';
import { AppState, Linking } from 'react-native';
import {
  AudioContext,
  AudioManager,
  AudioRecorder,
  decodeAudioData,
  getAudioDuration,
} from 'react-native-audio-api';

import type { Services } from '../services/services';
import { createAppLifecycle } from './appLifecycle';
import { createAudioDecoder } from './audioDecoder';
import { createAudioInput } from './audioInput';
import { createAudioOutput, TRUNCATION_BIAS_FRAMES } from './audioOutput';
import { createAudioSession } from './audioSession';
import { createClock } from './clock';
import { createId } from './createId';
import { openNativeDatabase } from './database';
import { createFilePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createShareSheet } from './shareSheet';

export function createNativeServices(): Services {
  const clock = createClock();
  const fileStore = createFileStore(FileSystem);

  return {
    appLifecycle: createAppLifecycle(AppState),
    audioDecoder: createAudioDecoder({ decodeAudioData, getAudioDuration }),
    audioInput: createAudioInput(() => new AudioRecorder()),
    audioOutput: createAudioOutput({
      createContext: (sampleRate) => new AudioContext({ sampleRate }),
      biasFrames: TRUNCATION_BIAS_FRAMES,
    }),
    audioSession: createAudioSession({
      audioManager: AudioManager,
      appState: AppState,
      clock,
      openSystemSettings: () => Linking.openSettings(),
    }),
    clock,
    createId,
    database: { openConnection: openNativeDatabase },
    filePicker: createFilePicker({
      picker: DocumentPicker,
      fileStore,
      rootDirectories: FileSystem.Paths,
    }),
    fileStore,
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    shareSheet: createShareSheet(),
  };
}
