import { AppState } from 'react-native';

import { createAppLifecycle } from '../../src/native/appLifecycle';
import { createAudioOutput } from '../../src/native/audioOutput';
import { createClock } from '../../src/native/clock';
import { createId } from '../../src/native/createId';
import type { Services } from '../../src/services/services';
import { createBrowserAudioDecoder } from './browserAudioDecoder';
import { createBrowserAudioSession } from './browserAudioSession';
import { openBrowserDatabase } from './browserDatabase';
import { createBrowserFilePicker } from './browserFilePicker';
import { downloadFile } from './downloadFile';
import { createLoopback } from './loopback';
import { createMicrophoneInput } from './microphoneInput';
import { createWorkerFileStore } from './workerFileStore';

export function createPreviewServices(): Services {
  const isLoopback = new URLSearchParams(window.location.search).get('microphone') === 'loopback';
  const { audioInput, createContext } = isLoopback
    ? createLoopback()
    : {
        audioInput: createMicrophoneInput(),
        createContext: (sampleRate: number) => new AudioContext({ sampleRate }),
      };
  const fileStore = createWorkerFileStore();

  return {
    appLifecycle: createAppLifecycle(AppState),
    audioDecoder: createBrowserAudioDecoder(),
    audioInput,
    // A browser would interpolate a block that starts between two frames.
    audioOutput: createAudioOutput({ createContext, biasFrames: 0 }),
    audioSession: createBrowserAudioSession({ isLoopback }),
    clock: createClock(),
    createId,
    database: { openConnection: openBrowserDatabase },
    filePicker: createBrowserFilePicker(fileStore, createId),
    fileStore,
    haptics: { playEffect: () => {} },
    keepAwake: { acquireLock: () => () => {} },
    shareSheet: { shareFile: (path, mimeType) => downloadFile(fileStore, path, mimeType) },
  };
}
