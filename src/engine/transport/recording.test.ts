import { buildDocument } from '../../../test/builders';
import { openTestSession } from '../../../test/engineHarness';
import { listClips } from '../../domain/document';

it('rounds a take up to whole bars', async () => {
  const { recordTake, getDocument } = await openTestSession();

  await recordTake(3.5);

  expect(listClips(getDocument())).toMatchObject([{ startBar: 0, lengthBars: 2 }]);
});

it('keeps playing after a take ends at the loop end', async () => {
  const document = buildDocument({ loopEnabled: true, loopEndBar: 1 });
  const { startTake, services, transport, stopEvents } = await openTestSession(document);
  await startTake();

  await services.clock.advanceTime(3);

  expect(stopEvents).toMatchObject([{ reason: 'loopEnd', takeResult: { status: 'saved' } }]);
  expect(transport.store.getState().status).toBe('playing');
});
