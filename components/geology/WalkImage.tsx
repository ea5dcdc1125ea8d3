import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/**
 * An image from an installed walk, which fills its parent by default. It bypasses the disk cache,
 * which would duplicate the file and keep it after the walk is deleted.
 */
export function WalkImage({ uri, ...imageProps }: { uri: string } & ImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
