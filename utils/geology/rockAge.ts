import type { RockSummary } from '@/utils/walkPackage/contentSchemas';

export function calculateMidpointAgeMa(rock: Pick<RockSummary, 'ageTopMa' | 'ageBaseMa'>): number {
  return (rock.ageTopMa + rock.ageBaseMa) / 2;
}
