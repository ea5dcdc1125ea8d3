import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapRendererProps } from '@/services/MapRenderer';

export function FakeMapRenderer(props: MapRendererProps) {
  return <View testID="map" {...{ rendererProps: props }} />;
}

/** The latest props of the topmost visible map. */
export function getMapProps(): MapRendererProps {
  return screen.getAllByTestId('map').at(-1)!.props.rendererProps;
}
