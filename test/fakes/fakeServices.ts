import type { Services } from '../../src/services/services';
import type { HapticEffect, LifecycleState } from '../../src/services/system';
import { createIdSequence } from '../builders';
import { createAudioHardware } from './audioHardware';
import { createFakeAudioDecoder } from './fakeAudioDecoder';
import { createFakeAudioInput } from './fakeAudioInput';
import { createFakeAudioOutput } from './fakeAudioOutput';
import { createFakeAudioSession } from './fakeAudioSession';
import { createFakeClock } from './fakeClock';
import { createFakeDatabaseService } from './fakeDatabase';
import { createFakeEventSource } from './fakeEventSource';
import { createFakeFilePicker, createFakeShareSheet } from './fakeFilePicker';
import { createFakeFileStore } from './fakeFileStore';

export type FakeServices = ReturnType<typeof createFakeServices>;

function createFakeHaptics() {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect: HapticEffect) => playedEffects.push(effect) };
}

function createFakeKeepAwake() {
  let lockCount = 0;
  return {
    get isEnabled() {
      return lockCount > 0;
    },
    acquireLock() {
      lockCount += 1;
      return () => void (lockCount -= 1);
    },
  };
}

/** A simulated phone. Its files and database outlive the app, so a second start is a relaunch. */
export function createFakeServices() {
  const clock = createFakeClock();
  const hardware = createAudioHardware();
  const audioOutput = createFakeAudioOutput(clock, hardware);
  const fileStore = createFakeFileStore();
  const services = {
    appLifecycle: createFakeEventSource<LifecycleState>(),
    audioDecoder: createFakeAudioDecoder(),
    audioInput: createFakeAudioInput(clock, hardware, audioOutput),
    audioOutput,
    audioSession: createFakeAudioSession(),
    clock,
    createId: createIdSequence(),
    database: createFakeDatabaseService(),
    filePicker: createFakeFilePicker(fileStore),
    fileStore,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    shareSheet: createFakeShareSheet(fileStore),
  } satisfies Services;
  return { ...services, hardware };
}
