import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

interface GeologyKeyGroups {
  onRoute: RockUnit[];
  nearby: RockUnit[];
}

/** Splits the map's rocks by whether the route crosses them. Each group is youngest first. */
export function groupKeyRocks({
  rockUnits,
  rockProfile,
}: Pick<PackageData, 'rockUnits' | 'rockProfile'>): GeologyKeyGroups {
  const routeRockIds = new Set(rockProfile.rocks.map(({ id }) => id));
  const sortedUnits = [...rockUnits].sort(
    (first, second) => calculateMidpointAgeMa(first) - calculateMidpointAgeMa(second),
  );
  return {
    onRoute: sortedUnits.filter(({ id }) => routeRockIds.has(id)),
    nearby: sortedUnits.filter(({ id }) => !routeRockIds.has(id)),
  };
}
