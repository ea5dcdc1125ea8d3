import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClosableHeader } from '@/components/layout/ClosableHeader';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { ThemeProvider } from '@/context/theme/ThemeProvider';

import { ZoomableImage } from './imageViewer/ZoomableImage';

interface ImageViewerProps {
  uri: string;
  title?: string;
  caption?: string;
  onClose(): void;
}

/** A full-screen, zoomable image that opens when mounted. It is dark in both schemes. */
export function ImageViewer({ uri, title, caption, onClose }: ImageViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate native root, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <ThemeProvider preference="dark">
          <StatusBar style="light" />
          <Screen>
            <ClosableHeader title={title} onClose={onClose} />
            <ZoomableImage uri={uri} label={title} />
            <ScrollView
              style={[styles.caption, { marginBottom: insets.bottom }]}
              contentContainerStyle={styles.captionContent}
            >
              <AppText color="secondaryText">{caption}</AppText>
            </ScrollView>
          </Screen>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 0, maxHeight: '28%' },
  captionContent: { padding: SPACING.lg },
});
