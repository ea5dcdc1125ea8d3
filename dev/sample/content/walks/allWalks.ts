import { DAY_WALKS } from './dayWalks';
import { TRILOBITE_WAY } from './trilobiteWay';
import type { WalkDefinition } from './types';

export const WALKS: WalkDefinition[] = [TRILOBITE_WAY, ...DAY_WALKS];
