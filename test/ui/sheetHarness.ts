import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { FakeServices } from '../fakes/fakeServices';
import { finishTransition } from './renderUi';

/** Drags a trim handle or the downbeat marker by `translationX` points. */
export async function dragMarker(testId: string, translationX: number): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
  await finishTransition();
}

/** The 16-bit value that the speaker plays `frame` frames after the first sound starts. */
export function getPlayedSample({ audioOutput }: FakeServices, frame: number): number {
  const [sample] = audioOutput.renderFrames(audioOutput.listBlocks()[0].startFrame + frame, 1);
  return sample * 0x8000;
}
