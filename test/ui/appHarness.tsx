import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { ProjectDocument } from '../../src/domain/types';
import { openDatabase } from '../../src/storage/database';
import { storeProject, type GetFileSample } from '../engine/storeProject';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { finishTransition, PhoneSafeArea } from './renderUi';

// Jest's timers drive the interface's animations. The fake clock drives the engine.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** sql.js loads in real time, so a timeout on the fake timers could expire first. */
export async function waitForStartup(services: FakeServices): Promise<void> {
  while (screen.queryByText('Opening your ideas…')) await advanceAudioTime(services, 0);
  await finishTransition();
}

/** Renders the whole app on a simulated phone, and resolves when its start-up has ended. */
export async function launchApp(services = createFakeServices()): Promise<FakeServices> {
  await renderAsync(<App services={services} />, { wrapper: PhoneSafeArea });
  await waitForStartup(services);
  return services;
}

/** Ends the app as the app switcher does, and launches it again on the same phone. */
export async function relaunchApp(services: FakeServices): Promise<void> {
  services.clock.clearTasks();
  await screen.unmountAsync();
  services.clock.clearTasks();
  await launchApp(services);
}

export async function launchAppWithProjects(
  documents: ProjectDocument[],
  getSample?: GetFileSample,
): Promise<FakeServices> {
  const services = createFakeServices();
  const storage = {
    database: await openDatabase(services.database),
    fileStore: services.fileStore,
  };
  for (const document of documents) await storeProject(storage, document, getSample);
  return launchApp(services);
}

/** Launches the app with `document` stored, and opens it from the list. */
export async function openProject(
  document: ProjectDocument,
  getSample?: GetFileSample,
): Promise<FakeServices> {
  const services = await launchAppWithProjects([document], getSample);
  await fireEventAsync.press(screen.getByText(document.project.name));
  await finishTransition();
  return services;
}

/** Presses the control with this accessibility label or caption, and waits for any transition. */
export async function pressControl(name: string | RegExp): Promise<void> {
  const control = screen.queryByRole('button', { name }) ?? screen.queryByLabelText(name);
  await fireEventAsync.press(control ?? screen.getByText(name));
  await finishTransition();
}

/** Presses an item of the More menu. */
export async function pressMenuItem(label: string): Promise<void> {
  await pressControl('More');
  await pressControl(label);
}

/** Presses an item of the sheet that a long press on a project's or a track's name opens. */
export async function pressRowAction(rowName: string, actionLabel: string): Promise<void> {
  await fireEventAsync(screen.getByText(rowName), 'longPress');
  await finishTransition();
  await pressControl(actionLabel);
}

/** Replaces a field's text. The field keeps the focus. */
export async function typeText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

/** Replaces a field's text, and commits it with a blur. */
export async function submitText(label: string, text: string): Promise<void> {
  await typeText(label, text);
  await fireEventAsync(screen.getByLabelText(label), 'blur');
}

export async function advanceAudioTime(services: FakeServices, durationSeconds: number) {
  await act(() => services.clock.advanceTime(durationSeconds));
}

/** Waits for a task that needs no audio time, and for its dialog to close. */
export async function finishTask(services: FakeServices): Promise<void> {
  await advanceAudioTime(services, 0);
  await finishTransition();
}

export async function pressAndFinishTask(services: FakeServices, name: string): Promise<void> {
  await pressControl(name);
  await finishTask(services);
}

/** The 16-bit value that the speaker plays `frame` frames after the first sound starts. */
export function getPlayedSample({ audioOutput }: FakeServices, frame: number): number {
  const [sample] = audioOutput.renderFrames(audioOutput.listBlocks()[0].startFrame + frame, 1);
  return sample * 0x8000;
}
