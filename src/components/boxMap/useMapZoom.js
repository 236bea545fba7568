import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION_DURATION_MS } from "@/constants/theme";
import { useAppearance } from "@/contexts/AppearanceContext";
import { centerOnCell, clampTransform, isCellInView, zoomTransform } from "@/utils/mapGeometry";

const ZOOM_STEP = 2;
const SCALE_TOLERANCE = 0.001;

/**
 * Holds the map's transform on the UI thread. The map opens zoomed in on `pointedCell`, if there
 * is one, and pans to keep `followedCell` in view.
 */
export function useMapZoom(geometry, { pointedCell, followedCell }) {
  const { isMotionReduced } = useAppearance();
  const initialTransform = pointedCell
    ? centerOnCell(geometry, pointedCell, 1)
    : { x: 0, y: 0, scale: geometry.minScale };
  const transform = useSharedValue(initialTransform);
  const [isZoomedIn, setIsZoomedIn] = useState(initialTransform.scale > geometry.minScale);

  useAnimatedReaction(
    () => transform.get().scale > geometry.minScale + SCALE_TOLERANCE,
    (isZoomed, wasZoomed) => {
      if (wasZoomed !== null && isZoomed !== wasZoomed) scheduleOnRN(setIsZoomedIn, isZoomed);
    },
  );

  const { row, col } = followedCell ?? {};
  useEffect(() => {
    if (row === undefined || isCellInView(geometry, transform.get(), { row, col })) return;
    transform.set(centerOnCell(geometry, { row, col }, transform.get().scale));
  }, [geometry, transform, row, col]);

  const pinch = Gesture.Pinch()
    .withTestId("mapPinch")
    .enabled(geometry.isZoomable)
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(
        zoomTransform(geometry, transform.get(), scaleChange, { x: focalX, y: focalY }),
      );
    });

  // While the whole box is in view, a swipe scrolls the screen instead.
  const pan = Gesture.Pan()
    .withTestId("mapPan")
    .enabled(isZoomedIn)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(clampTransform(geometry, { x: x + changeX, y: y + changeY, scale }));
    });

  function zoomBy(factor) {
    const center = { x: geometry.width / 2, y: geometry.height / 2 };
    const target = zoomTransform(geometry, transform.get(), factor, center);
    transform.set(
      isMotionReduced ? target : withTiming(target, { duration: TRANSITION_DURATION_MS }),
    );
  }

  return {
    transform,
    isZoomedIn,
    zoomGesture: Gesture.Simultaneous(pinch, pan),
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
  };
}
