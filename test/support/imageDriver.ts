import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

/** The URIs of the mounted images, in tree order. */
export function getImageUris(): string[] {
  return screen
    .UNSAFE_queryAllByType(Image)
    .map(({ props }) => props.source?.uri)
    .filter(Boolean);
}

/** Reports every mounted image as loaded, as the native view would. */
export function loadImages() {
  for (const image of screen.UNSAFE_queryAllByType(Image)) {
    if (image.props.onLoad) fireEvent(image, 'load', { source: { width: 1200, height: 900 } });
  }
}
