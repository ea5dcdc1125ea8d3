import type { AncientEnvironment, Lithology } from '../../pictures/types';

export interface RockUnitDefinition {
  name: string;
  lithology: string;
  /** The older and the younger bound. */
  ageRangeMa: [baseMa: number, topMa: number];
  /** The colour on maps and diagrams. */
  colorHex: string;
  /** The colour of a quarry face. */
  stoneColorHex: string;
  pattern: Lithology;
  scene: AncientEnvironment;
  environment: string;
  fauna: string;
  flora: string;
}
