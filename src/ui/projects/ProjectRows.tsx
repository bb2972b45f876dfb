import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { findNotesExcerpt } from '../../domain/projectSearch';
import type { ProjectSummary } from '../../domain/types';
import { formatRelativeDate } from '../format/formatRelativeDate';
import { ProjectRow } from './ProjectRow';
import { useCurrentDate } from './useCurrentDate';
import { useProjectPlayback } from './useProjectPlayback';

export interface ProjectRowsProps {
  projects: ProjectSummary[];
  searchTerms: string[];
  onOpen: (projectId: string) => void;
  onShowActions: (project: ProjectSummary) => void;
}

export function ProjectRows({ projects, searchTerms, onOpen, onShowActions }: ProjectRowsProps) {
  const currentDate = useCurrentDate();
  const { playback, togglePlayback } = useProjectPlayback(projects);
  const listRef = useRef<FlatList<ProjectSummary>>(null);
  useScrollToTop(listRef);

  // A project that was just edited or added moves to the top, and the list follows it.
  const firstProjectId = projects.at(0)?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstProjectId, searchTerms]);

  function getCaption(project: ProjectSummary): string {
    const excerpt = findNotesExcerpt(project, searchTerms);
    return excerpt ? `“${excerpt}”` : formatRelativeDate(new Date(project.updatedAt), currentDate);
  }

  return (
    <FlatList
      ref={listRef}
      data={projects}
      initialNumToRender={7}
      // Each row reads and draws a thumbnail, so the default of 10 would block input.
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: project }) => (
        <ProjectRow
          project={project}
          caption={getCaption(project)}
          playbackRange={playback?.projectId === project.id ? playback.range : null}
          onOpen={onOpen}
          onShowActions={onShowActions}
          onTogglePlayback={togglePlayback}
        />
      )}
    />
  );
}
