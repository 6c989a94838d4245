import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/tokens';
import type { FileViewProps } from '@/services/files/FileServices';

import { IconButton } from '../ui/IconButton';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** `x` and `y` are the offset of the image's centre from that of the viewport. */
type ImageTransform = { scale: number; x: number; y: number };

/** An image that zooms by pinch, double tap or button, and pans while zoomed. */
export function ZoomableImage({ uri, title, onError }: FileViewProps): ReactNode {
  const { t } = useTranslation();
  const [center, setCenter] = useState({ x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Limits the offset so that the scaled image frame covers the viewport. */
  function clampTransform(scale: number, x: number, y: number): ImageTransform {
    'worklet';
    const maxX = center.x * (scale - 1);
    const maxY = center.y * (scale - 1);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the transform at `scale` that keeps the viewport point `focalX`, `focalY` stationary. */
  function zoomAroundPoint(scale: number, focalX: number, focalY: number): ImageTransform {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    const x = current.x * ratio + (focalX - center.x) * (1 - ratio);
    const y = current.y * ratio + (focalY - center.y) * (1 - ratio);
    return clampTransform(scale, x, y);
  }

  function toggleZoom({ x, y }: typeof center): void {
    transform.set(withTiming(zoomAroundPoint(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y)));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(zoomAroundPoint(scale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));
  // Panning is disabled at scale 1, where it would take over the back gesture.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => scheduleOnRN(toggleZoom, { x, y }));

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setCenter({ x: layout.width / 2, y: layout.height / 2 })}
      style={styles.fill}
    >
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.frame, animatedStyle]}>
            <Image
              accessible
              accessibilityLabel={title}
              source={{ uri }}
              cachePolicy="none"
              contentFit="contain"
              // A bitmap decoded at the view's size would blur when zoomed.
              allowDownscaling={false}
              onError={onError}
              style={styles.image}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        variant="surface"
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={isZoomed ? t('handbook.zoomOut') : t('handbook.zoomIn')}
        onPress={() => toggleZoom(center)}
        style={styles.zoomButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  frame: { flex: 1, padding: SPACING.gutter },
  image: { flex: 1, pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
