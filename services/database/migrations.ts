import { TRAIL_TABLES } from './trailTables';
import { WALK_TABLES } from './walkTables';

/** Script N upgrades the database from version N − 1 to N. Append only: never edit a released one. */
export const MIGRATIONS: string[] = [WALK_TABLES + TRAIL_TABLES];
