import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { createProjectFilter, parseSearchTerms } from '../../domain/projectSearch';
import { StatusView } from '../components/StatusView';
import { ProjectRows, type ProjectRowsProps } from './ProjectRows';
import { SearchField } from './SearchField';

type SearchableProjectsProps = Omit<ProjectRowsProps, 'searchTerms'>;

export function SearchableProjects({ projects, ...rowProps }: SearchableProjectsProps) {
  const [query, setQuery] = useState('');
  const [filterProjects] = useState(createProjectFilter);
  const deferredQuery = useDeferredValue(query);
  const searchTerms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  const matchingProjects = useMemo(
    () => filterProjects(projects, searchTerms),
    [filterProjects, projects, searchTerms],
  );

  // The query would hide a project that was just created or restored.
  const [previousProjectCount, setPreviousProjectCount] = useState(projects.length);
  if (projects.length !== previousProjectCount) {
    setPreviousProjectCount(projects.length);
    if (projects.length > previousProjectCount) setQuery('');
  }

  return (
    <>
      <SearchField query={query} onChangeQuery={setQuery} />
      {matchingProjects.length > 0 ? (
        <ProjectRows projects={matchingProjects} searchTerms={searchTerms} {...rowProps} />
      ) : (
        <StatusView
          icon={Search}
          title="No results"
          message={"Try another word from a\nproject's name or notes."}
        />
      )}
    </>
  );
}
