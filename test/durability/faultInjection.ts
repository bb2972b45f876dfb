import type { ProjectDocument } from '../../src/domain/types';
import { openEditor } from '../../src/engine/editor/editor';
import type { Engine } from '../../src/engine/engine';
import { resolveAudioFilePath } from '../../src/storage/audioFilePaths';
import { projects } from '../../src/storage/schema';
import { startTestEngine } from '../engine/engineHarness';
import type { FakeServices } from '../fakes/fakeServices';
import { parseWav } from '../wav';

/** `fail` rejects one operation. After `kill`, no later operation reaches the storage either. */
export const FAULT_MODES = ['fail', 'kill'] as const;
type FaultMode = (typeof FAULT_MODES)[number];

interface Fault {
  /** An SQL statement, or a method of the file store with its path. */
  operation: string;
  /** On the fake clock. */
  timeSeconds: number;
}

interface Relaunch {
  engine: Engine;
  /** Every project. The file of each of their audio files is complete. */
  documents: ProjectDocument[];
  /** Null in the last run, in which the workflow completes. */
  fault: Fault | null;
}

interface FaultScenario<Fixture> {
  /** Runs without faults, on a new simulated phone each time. */
  setUpFixture(): Promise<Fixture>;
  /** May reject after a fault. */
  runWorkflow(fixture: Fixture): Promise<unknown>;
  verifyRelaunch(relaunch: Relaunch, fixture: Fixture): Promise<void> | void;
}

const FILE_OPERATIONS = [
  'readRange',
  'writeRange',
  'getByteCount',
  'listFiles',
  'copyFile',
  'deleteFile',
  'deleteDirectory',
  'getFreeByteCount',
] as const;

/** Calls `onOperation`, which may throw, before each file and database operation. */
function interceptStorage(
  { database, fileStore }: FakeServices,
  onOperation: (operation: string) => void,
) {
  database.onStatement = onOperation;
  for (const name of FILE_OPERATIONS) {
    const method = fileStore[name];
    fileStore[name] = async (...parameters: unknown[]) => {
      onOperation(`${name} ${parameters[0] ?? ''}`);
      return Reflect.apply(method, fileStore, parameters);
    };
  }
}

/** Returns null when `runWorkflow` has at most `faultIndex` operations. */
async function runWithFault(
  services: FakeServices,
  { mode, faultIndex }: { mode: FaultMode; faultIndex: number },
  runWorkflow: () => Promise<unknown>,
): Promise<Fault | null> {
  let fault: Fault | null = null;
  let operationCount = 0;
  let isInjecting = true;
  interceptStorage(services, (operation) => {
    // After a kill, SQLite rolls an open transaction back by itself.
    if (!isInjecting || operation === 'rollback') return;
    const operationIndex = operationCount++;
    if (operationIndex < faultIndex || (operationIndex > faultIndex && mode === 'fail')) return;
    fault ??= { operation, timeSeconds: services.clock.getMonotonicSeconds() };
    throw new Error(`injected fault in ${operation}`);
  });
  try {
    await runWorkflow();
  } catch (error) {
    if (!fault) throw error;
  }
  await services.clock.advanceTime(0);
  isInjecting = false;
  return fault;
}

function openAllProjects(engine: Engine): ProjectDocument[] {
  const projectRows = engine.database.select().from(projects).all();
  return projectRows.map(({ id }) => openEditor(engine, id).store.getState().document);
}

/** A foreign key ties each clip to one of these files. */
function assertAudioFilesComplete({ fileStore }: FakeServices, { audioFiles }: ProjectDocument) {
  for (const { path, frames } of Object.values(audioFiles)) {
    const fileBytes = fileStore.readFile(resolveAudioFilePath(path));
    const frameCount = fileBytes.length === 0 ? 0 : parseWav(fileBytes).channels[0].length;
    if (frameCount !== frames) {
      throw new Error(`${path} must have ${frames} frames, received ${frameCount}`);
    }
  }
}

/**
 * Runs the workflow once per file and database operation, with a fault at that operation, and once
 * without a fault. After each run it relaunches the app, checks that every project opens with all
 * its audio, and calls `verifyRelaunch`. Returns the operations at which it injected a fault.
 */
export async function runWithEachFault<Fixture extends { services: FakeServices }>(
  mode: FaultMode,
  { setUpFixture, runWorkflow, verifyRelaunch }: FaultScenario<Fixture>,
): Promise<string[]> {
  const operations: string[] = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const fixture = await setUpFixture();
    const { services } = fixture;
    await services.clock.advanceTime(0);
    const fault = await runWithFault(services, { mode, faultIndex }, () => runWorkflow(fixture));
    try {
      const { engine } = await startTestEngine(services);
      const documents = openAllProjects(engine);
      for (const document of documents) assertAudioFilesComplete(services, document);
      await verifyRelaunch({ engine, documents, fault }, fixture);
    } catch (cause) {
      const operation = fault?.operation ?? 'no operation';
      throw new Error(`${mode} at faultIndex ${faultIndex} (${operation}): ${cause}`, { cause });
    }
    if (!fault) return operations;
    operations.push(fault.operation);
  }
}
