import { useEffect, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  label: string;
  zoom: number;
  onZoomChange: (zoom: number) => void;
  /** Called with 1 for a swipe to the next image and -1 for the previous, while not zoomed in. */
  onSwipe: (indexOffset: number) => void;
}

/** Keeps the scaled image covering the viewport. */
function clampOffset(offset: number, viewportSize: number, scale: number): number {
  'worklet';
  const maxOffset = (viewportSize * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomableImage({ uri, label, zoom, onZoomChange, onSwipe }: ZoomableImageProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_ZOOM));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, scale.get());
    },
  });
  const pan = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    },
    onDeactivate: (event) => {
      'worklet';
      if (zoom === 1 && scale.get() === 1 && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, zoom > 1 ? 1 : DOUBLE_TAP_ZOOM);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transformStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: clampOffset(offsetX.get(), width, scale.get()) },
        { translateY: clampOffset(offsetY.get(), height, scale.get()) },
        { scale: scale.get() },
      ],
    }),
    [offsetX, offsetY, scale, width, height],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.image, transformStyle]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
