import type { Difficulty, Facility } from '@/utils/walkPackage/catalogueSchema';

import type { Light, Organism, Season, Setting, ViewFeature } from '../../pictures/types';
import type { DiagramId } from '../diagrams';
import type { LocationText } from '../gazetteer';

/** A place where a walk or a stage starts or ends. */
export interface Terminus {
  /** A place name from the gazetteer. */
  name: string;
  facilities: Facility[];
}

export interface StageDefinition {
  /** The stops between the previous terminus and `end`. */
  via: LocationText;
  end: Terminus;
}

export interface SelfieSpotDefinition {
  organism: Organism;
  organismName: string;
  /** The timescale period in which the organism lived. */
  periodId: string;
  /** The spot is the nearest point of the route that is well within a rock of that period. */
  near: LocationText;
}

export interface CoverDefinition {
  camera: LocationText;
  target: LocationText;
  light: Light;
  setting: Setting;
  features: ViewFeature[];
}

export interface WalkDefinition {
  walkId: string;
  title: string;
  region: string;
  difficulty: Difficulty;
  summary: string;
  start: Terminus;
  /** A day walk has one stage, which ends at its start. */
  stages: StageDefinition[];
  season: Season;
  photoCount: number;
  selfieSpots: SelfieSpotDefinition[];
  diagramIds: DiagramId[];
  cover: CoverDefinition;
}
