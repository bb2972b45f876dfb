import type { CreateId } from '../domain/types';
import type { AudioDecoder } from './audioDecoder';
import type { AudioInput } from './audioInput';
import type { AudioOutput } from './audioOutput';
import type { AudioSession } from './audioSession';
import type { DatabaseService } from './database';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { AppLifecycle, Clock, Haptics, KeepAwake, ShareSheet } from './system';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle;
  audioDecoder: AudioDecoder;
  audioInput: AudioInput;
  audioOutput: AudioOutput;
  audioSession: AudioSession;
  clock: Clock;
  createId: CreateId;
  database: DatabaseService;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  keepAwake: KeepAwake;
  shareSheet: ShareSheet;
}
