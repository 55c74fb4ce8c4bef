import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_SCALE = 6;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomViewProps extends PropsWithChildren {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** A horizontal swipe while not zoomed: 1 towards the next item, -1 towards the previous. */
  onSwipe: (direction: number) => void;
}

/** Pinch, double tap and drag over content that fills the window. */
export function ZoomView({ isZoomed, onZoomChange, onSwipe, children }: ZoomViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (isZoomed !== scale.get() > 1) scale.set(withTiming(isZoomed ? DEFAULT_ZOOM_SCALE : 1));
  }, [isZoomed, scale]);

  function clampOffset(x: number, y: number) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
      .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1)),
    Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) =>
        offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY)),
      )
      .onEnd(({ translationX }, isComplete) => {
        if (isComplete && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
          scheduleOnRN(onSwipe, -Math.sign(translationX));
        }
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => scheduleOnRN(onZoomChange, !isZoomed)),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
