import mitt from 'mitt';
import type { ProjectSummary } from '../../domain/types';
import type { Database } from '../../services/database';
import { listProjectSummaries } from '../../storage/projectRepository';

/** Reads the database only on demand, so an edit costs nothing while the list is out of view. */
export interface ProjectList {
  /** Newest edit first. The array and each summary keep their identity until they change. */
  getProjects(): ProjectSummary[];
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Reports that these projects were added, edited or deleted. See `runProjectTransaction`. */
  invalidateProjects(projectIds: string[]): void;
}

export function createProjectList(database: Database): ProjectList {
  const events = mitt<{ change: undefined }>();
  let unchangedProjectsById = new Map<string, ProjectSummary>();
  let cachedProjects: ProjectSummary[] | null = null;

  function loadProjects() {
    const rows = listProjectSummaries(database);
    const projects = rows.map((row) => unchangedProjectsById.get(row.id) ?? row);
    unchangedProjectsById = new Map(projects.map((project) => [project.id, project]));
    return projects;
  }

  return {
    getProjects: () => (cachedProjects ??= loadProjects()),
    subscribe(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
    invalidateProjects(projectIds) {
      for (const projectId of projectIds) unchangedProjectsById.delete(projectId);
      cachedProjects = null;
      events.emit('change');
    },
  };
}
