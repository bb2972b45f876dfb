import type { Database } from '../services/database';
import { projects } from './schema';

export function listProjectNames(database: Database): string[] {
  const rows = database.select({ name: projects.name }).from(projects).all();
  return rows.map((row) => row.name);
}
