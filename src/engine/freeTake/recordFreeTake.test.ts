import { openTestSession, startTestEngine } from '../../../test/engine/engineHarness';
import { matchFailure } from '../../../test/matchFailure';
import { findPeak } from '../../../test/signals/signalMath';
import { loadDocument } from '../../storage/documentRepository';
import { listProjectNames } from '../../storage/projectRepository';
import { recordFreeTake } from './recordFreeTake';

async function startFreeTake(durationSeconds: number) {
  const session = await openTestSession();
  const { engine, services, transport } = session;
  const result = recordFreeTake(engine, session);
  while (transport.store.getState().status !== 'recording') await services.clock.advanceTime(0.01);
  await services.clock.advanceTime(durationSeconds);
  const stopTake = () => services.clock.advanceUntilSettled(transport.stopTransport());
  return { ...session, result, stopTake };
}

it('plays no count-in and no click', async () => {
  const { services } = await startFreeTake(1);

  expect(findPeak(services.audioOutput.renderFrames(0, 48_000))).toBe(0);
});

it('resolves to the clip of the take', async () => {
  const { result, stopTake } = await startFreeTake(2.5);

  await stopTake();

  expect((await result).clip).toMatchObject({ startBar: 0, lengthBars: 2 });
});

it('turns the metronome on again', async () => {
  const { result, stopTake, getDocument } = await startFreeTake(0.5);

  await stopTake();
  await result;

  expect(getDocument().project.metronomeOn).toBe(true);
});

it('deletes the project of a discarded take', async () => {
  const { engine, result, stopTake } = await startFreeTake(0.1);

  await stopTake();
  await result;

  expect(listProjectNames(engine.database)).toEqual([]);
});

it('keeps the project of a discarded take when it has notes', async () => {
  const { engine, editor, result, stopTake } = await startFreeTake(0.1);
  editor.applyEdit((draft) => (draft.project.notes = 'Am F C G'));

  await stopTake();
  await result;

  expect(listProjectNames(engine.database)).toEqual(['Idea 1']);
});

it('resolves to the clip when a failed save is retried', async () => {
  const { services, result, stopTake, stopEvents } = await startFreeTake(0.5);
  const removeFault = services.database.failStatements(/^insert/);
  await stopTake();
  removeFault();

  await stopEvents[0].takeResult.retrySave();

  expect((await result).clip).toMatchObject({ lengthBars: 1 });
});

describe('when the take cannot start', () => {
  async function recordWithFullStorage() {
    const session = await openTestSession();
    session.services.fileStore.freeByteCount = 0;
    await session.services.clock.advanceUntilSettled(recordFreeTake(session.engine, session));
    return session;
  }

  it('reports the cause', async () => {
    const { reportedErrors } = await recordWithFullStorage();

    expect(reportedErrors).toEqual([matchFailure({ code: 'storageTooLowToRecord' })]);
  });

  it('deletes the project', async () => {
    const { engine } = await recordWithFullStorage();

    expect(listProjectNames(engine.database)).toEqual([]);
  });
});

describe('at the launch after the process ended during the take', () => {
  it('turns the metronome on again', async () => {
    const { services } = await startFreeTake(1);

    const { engine } = await startTestEngine(services);

    expect(loadDocument(engine.database, 'project-1').project.metronomeOn).toBe(true);
  });

  it('deletes the project of a discarded take', async () => {
    const { services } = await startFreeTake(0.1);

    const { engine } = await startTestEngine(services);

    expect(listProjectNames(engine.database)).toEqual([]);
  });
});
