import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';

const TRANSITION_MS = 200;

/** Animates between no height and that of `children`, which are mounted only while expanded. */
export function Collapsible({
  isExpanded,
  children,
}: PropsWithChildren<{ isExpanded: boolean }>): ReactElement {
  // Content that starts expanded stays in normal flow until measured, so the first frame is right.
  const [contentHeight, setContentHeight] = useState(isExpanded ? undefined : 0);
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MS;
  return (
    <Animated.View
      style={{
        height: isExpanded ? contentHeight : 0,
        transitionProperty: 'height',
        transitionDuration,
      }}
    >
      {isExpanded && (
        <View
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
          style={contentHeight !== undefined && styles.measuredContent}
        >
          <Animated.View entering={FadeIn}>{children}</Animated.View>
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  measuredContent: { position: 'absolute', top: 0, right: 0, left: 0 },
});
