const MAX_LISTED_NAME_COUNT = 4;

export function formatNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0 ? `${listedNames} and ${unlistedCount} more` : listedNames;
}
