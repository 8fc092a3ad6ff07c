import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_ZOOM, ZoomBar } from './zoom-bar';

const DOUBLE_TAP_ZOOM = 2.5;

/** Content that fills its box, to be pinched, double-tapped and dragged, or zoomed with buttons. */
export function Zoomable({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const [zoom, setZoom] = useState(1);
  const [{ width, height }, setBox] = useState({ width: 0, height: 0 });
  const place = useSharedValue({ scale: 1, x: 0, y: 0 });

  const moveBy = (factor: number, changeX: number, changeY: number): void => {
    'worklet';
    const last = place.get();
    const scale = clamp(last.scale * factor, 1, MAX_ZOOM);
    const slack = (scale - 1) / 2;
    place.set({
      scale,
      x: clamp((last.x * scale) / last.scale + changeX, -slack * width, slack * width),
      y: clamp((last.y * scale) / last.scale + changeY, -slack * height, slack * height),
    });
  };
  const zoomTo = (next: number): void => {
    moveBy(next / place.get().scale, 0, 0);
    setZoom(next);
  };

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) => moveBy(scaleChange, 0, 0))
      .onEnd(() => scheduleOnRN(setZoom, place.get().scale)),
    // Until it is zoomed, a drag belongs to the page around it.
    Gesture.Pan()
      .enabled(zoom > 1)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => moveBy(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .runOnJS(true)
      .onStart(() => zoomTo(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM)),
  );
  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = place.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View aria-label={label} onLayout={(event) => setBox(event.nativeEvent.layout)} style={styles.frame}>
          <Animated.View style={[styles.frame, placement]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <ZoomBar zoom={zoom} onZoom={zoomTo} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
