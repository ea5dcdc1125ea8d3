import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';

import { THUMBNAIL_SIZE } from './DeletableRow';

/** `path` is in the file store. No disk cache, so that no copy outlives the file. */
export function ImageThumbnail({ path }: { path: string }): ReactElement {
  const { fileStore } = useServices();
  return (
    <Image source={{ uri: fileStore.getFileUri(path) }} cachePolicy="memory" style={styles.image} />
  );
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.sm },
});
