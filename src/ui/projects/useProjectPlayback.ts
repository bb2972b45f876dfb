import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { FrameRange, ProjectSummary } from '../../domain/types';
import { loadProjectSound } from '../../engine/projects/projectSound';
import { useEngine } from '../hooks/useEngine';
import { runAction } from '../messages/runAction';

/** Plays one project at a time, until it leaves `listedProjects` or the screen loses focus. */
export function useProjectPlayback(listedProjects: ProjectSummary[]) {
  const engine = useEngine();
  const { audition } = engine;
  const playingKey = useStore(audition.store, (state) => state.playingKey);
  const [latestPlayback, setLatestPlayback] = useState<{ projectId: string; range: FrameRange }>();
  const playback = latestPlayback?.projectId === playingKey ? latestPlayback : null;

  const togglePlayback = useCallback(
    async (projectId: string) => {
      if (audition.store.getState().playingKey === projectId) return audition.stopSound();
      const sound = loadProjectSound(engine, projectId);
      setLatestPlayback({ projectId, range: sound.range });
      await audition.playSound(projectId, sound);
    },
    [audition, engine],
  );

  const isUnlisted =
    playback !== null && !listedProjects.some(({ id }) => id === playback.projectId);
  useEffect(() => {
    if (isUnlisted) runAction(audition.stopSound);
  }, [audition, isUnlisted]);

  useFocusEffect(useCallback(() => () => runAction(audition.stopSound), [audition]));

  return { playback, togglePlayback };
}
