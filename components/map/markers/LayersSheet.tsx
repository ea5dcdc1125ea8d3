import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow } from '@/components/listItems/SwitchRow';
import { Sheet } from '@/components/modals/Sheet';
import { SectionHeading } from '@/components/text/SectionHeading';
import type { MarkerLayers } from '@/hooks/map/useMarkerLayers';
import { HISTORY_KINDS, WAYPOINT_TYPES } from '@/utils/walkPackage/contentSchemas';

import { MarkerIcon } from './MarkerIcon';

const SECTIONS = [
  { name: 'waypoints', categories: [...WAYPOINT_TYPES, 'selfie'] },
  { name: 'history', categories: HISTORY_KINDS },
] as const;

interface LayersSheetProps {
  layers: MarkerLayers;
  onClose(): void;
}

/** A toggle for each kind of marker, which also serves as the map's legend. */
export function LayersSheet({ layers, onClose }: LayersSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('mapLayers.title')} maxHeightRatio={0.72} onClose={onClose}>
      {SECTIONS.map(({ name, categories }) => (
        <View key={name}>
          <SectionHeading title={t(`mapLayers.${name}`)} />
          {categories.map((category) => (
            <SwitchRow
              key={category}
              title={t(`mapLayers.categories.${category}`)}
              subtitle={t('mapLayers.count', {
                count: layers.markers.filter((marker) => marker.category === category).length,
              })}
              leading={<MarkerIcon category={category} size={40} />}
              isOn={!layers.hiddenCategories.includes(category)}
              onChange={(isOn) => layers.setCategoryVisibility(category, isOn)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
