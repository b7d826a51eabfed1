import type { HelpRegion } from '../domain/helpRegion';
import helpRegions from './helpRegions.json';

export const HELP_REGIONS = helpRegions as readonly HelpRegion[];
