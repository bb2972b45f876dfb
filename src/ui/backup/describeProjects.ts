import type { ProjectList } from '../../engine/projects/projectList';
import { formatCount } from '../format/formatCount';

/** Names a single project and counts several: "“Idea 1”", "3 projects". */
export function describeProjects(projectList: ProjectList, projectIds: string[]): string {
  const project = projectList.getProjects().find(({ id }) => id === projectIds[0]);
  return project && projectIds.length === 1
    ? `“${project.name}”`
    : formatCount(projectIds.length, 'project');
}
