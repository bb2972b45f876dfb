import type { ProjectDocument } from '../../src/domain/types';
import { openEditorSession } from '../../src/engine/editorSession';
import { startEngine } from '../../src/engine/engine';
import type { StopEvent } from '../../src/engine/transport/transportState';
import { buildDocument } from '../builders';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { storeProject, type GetFileSample } from './storeProject';

/** Starts the real engine. With the `services` of an earlier engine, it is a relaunch after a kill. */
export async function startTestEngine(services: FakeServices = createFakeServices()) {
  services.clock.clearTasks();
  await services.audioInput.closeStream();
  await services.audioOutput.closeStream();
  const reportedErrors: unknown[] = [];
  const engine = await startEngine(services, (error) => reportedErrors.push(error));
  return { engine, services, reportedErrors };
}

export type TestSession = Awaited<ReturnType<typeof openTestSession>>;

/** Stores `document` on a new simulated phone and opens it. */
export async function openTestSession(
  document: ProjectDocument = buildDocument({ audioFiles: [] }),
  getSample?: GetFileSample,
) {
  const { engine, services, reportedErrors } = await startTestEngine();
  const { clock, fileStore } = services;
  await storeProject({ database: engine.database, fileStore }, document, getSample);
  const { editor, transport } = openEditorSession(engine, document.project.id);
  const stopEvents: StopEvent[] = [];
  transport.events.on('stop', (event) => stopEvents.push(event));

  /** Returns within one tick after the count-in. */
  async function startTake() {
    await clock.advanceUntilSettled(transport.startRecording());
    while (transport.store.getState().status === 'countingIn') await clock.advanceTime(0.005);
  }

  async function recordTake(durationSeconds: number) {
    await startTake();
    await clock.advanceTime(durationSeconds);
    await clock.advanceUntilSettled(transport.stopTransport());
  }

  return {
    engine,
    services,
    reportedErrors,
    editor,
    transport,
    stopEvents,
    startTake,
    recordTake,
    getDocument: () => editor.store.getState().document,
  };
}
