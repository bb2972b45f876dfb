import { createFakeAppState } from '../../test/libraries/fakeAppState';
import { createAppLifecycle } from './appLifecycle';

it("reports background and active, but not iOS's inactive state", () => {
  const appState = createFakeAppState();
  const states = [];
  createAppLifecycle(appState).subscribe((state) => states.push(state));

  for (const state of ['inactive', 'background', 'active']) appState.setState(state);

  expect(states).toEqual(['background', 'active']);
});
