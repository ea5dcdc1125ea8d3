import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { WalkImage } from '@/components/geology/WalkImage';
import { RADIUS } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';

import { THUMBNAIL_SIZE } from './DeletableRow';

/** `path` is in the file store. */
export function ImageThumbnail({ path }: { path: string }): ReactElement {
  const { fileStore } = useServices();
  return <WalkImage uri={fileStore.getFileUri(path)} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.sm },
});
