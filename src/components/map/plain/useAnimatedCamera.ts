import { useCallback, useImperativeHandle, useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  CAMERA_IDLE_DELAY_MS,
  CAMERA_MOVE_DURATION_MS,
  type MapCamera,
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  type ViewSize,
} from '@/geo/viewport';
import {
  clampNumber,
  getWorldSize,
  getWrappedDeltaX,
  projectCoordinate,
  unprojectPoint,
  type WorldPoint,
} from '@/geo/webMercator';
import type { MapViewProps } from '@/services';

import { useViewportReporting } from '../useViewportReporting';

const MOVE_TIMING = { duration: CAMERA_MOVE_DURATION_MS, easing: Easing.out(Easing.cubic) };
/** A longer move jumps, because its animation would only be a blur. */
const MAX_ANIMATED_DISTANCE_DP = 2000;

/** The camera's state on the UI thread. `x` and `y` are the world point at the view's centre. */
export interface CameraValues {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  /**
   * The centre when the camera was last idle. Markers are laid out relative to it, so a pan moves
   * one view instead of each marker, and offsets stay within the precision of native transforms.
   */
  origin: SharedValue<WorldPoint>;
  isMoving: SharedValue<boolean>;
}

export interface AnimatedCamera {
  values: CameraValues;
  size: ViewSize;
  /** The camera when it was last idle. */
  idleCamera: MapCamera;
  handleLayout: (event: LayoutChangeEvent) => void;
  /** A worklet. Marks the camera as moving, and reports the viewport once the calls stop. */
  restartIdleTimer: () => void;
}

function setCameraValues(
  { x, y, zoom }: CameraValues,
  target: WorldPoint & { zoom: number },
  isAnimated = false,
): void {
  'worklet';
  const targetY = clampNumber(target.y, 0, 1);
  x.set(isAnimated ? withTiming(target.x, MOVE_TIMING) : target.x);
  y.set(isAnimated ? withTiming(targetY, MOVE_TIMING) : targetY);
  zoom.set(isAnimated ? withTiming(target.zoom, MOVE_TIMING) : target.zoom);
}

/** Moves the map's content by (`deltaX`, `deltaY`) dp. */
export function panCamera(
  values: CameraValues,
  deltaX: number,
  deltaY: number,
  isAnimated = false,
): void {
  'worklet';
  const zoom = values.zoom.get();
  const worldSize = getWorldSize(zoom);
  const x = values.x.get() - deltaX / worldSize;
  const y = values.y.get() - deltaY / worldSize;
  setCameraValues(values, { x, y, zoom }, isAnimated);
}

/** Zooms so that the point at `focalOffset`, in dp from the view's centre, stays where it is. */
export function zoomCamera(
  values: CameraValues,
  zoomDelta: number,
  focalOffset: { x: number; y: number },
  isAnimated = false,
): void {
  'worklet';
  const zoom = clampNumber(values.zoom.get() + zoomDelta, MIN_CAMERA_ZOOM, MAX_CAMERA_ZOOM);
  const shiftPerDp = 1 / getWorldSize(values.zoom.get()) - 1 / getWorldSize(zoom);
  const x = values.x.get() + focalOffset.x * shiftPerDp;
  const y = values.y.get() + focalOffset.y * shiftPerDp;
  setCameraValues(values, { x, y, zoom }, isAnimated);
}

export function useAnimatedCamera({
  ref,
  initialCamera,
  onViewportChange,
}: Pick<MapViewProps, 'ref' | 'initialCamera' | 'onViewportChange'>): AnimatedCamera {
  const { size, idleCamera, setIdleCamera, handleLayout } = useViewportReporting({
    initialCamera,
    onViewportChange,
  });

  const initialPoint = projectCoordinate(initialCamera.center);
  const x = useSharedValue(initialPoint.x);
  const y = useSharedValue(initialPoint.y);
  const zoom = useSharedValue(initialCamera.zoom);
  const origin = useSharedValue(initialPoint);
  const isMoving = useSharedValue(false);
  const idleTimer = useSharedValue(0);
  const values = useMemo(() => ({ x, y, zoom, origin, isMoving }), [x, y, zoom, origin, isMoving]);

  const handleIdle = useCallback(
    (point: WorldPoint, idleZoom: number) => {
      setIdleCamera({ center: unprojectPoint(point), zoom: idleZoom });
    },
    [setIdleCamera],
  );

  const restartIdleTimer = useCallback(() => {
    'worklet';
    isMoving.set(true);
    const timing = { duration: CAMERA_IDLE_DELAY_MS, reduceMotion: ReduceMotion.Never };
    idleTimer.set(0);
    idleTimer.set(
      withTiming(1, timing, (isFinished) => {
        if (!isFinished) return;
        const point = { x: x.get(), y: y.get() };
        origin.set(point);
        isMoving.set(false);
        scheduleOnRN(handleIdle, point, zoom.get());
      }),
    );
  }, [handleIdle, idleTimer, isMoving, origin, x, y, zoom]);

  useAnimatedReaction(
    () => [x.get(), y.get(), zoom.get()],
    (_current, previous) => {
      if (previous !== null) restartIdleTimer();
    },
  );

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera) {
        const target = projectCoordinate(camera.center);
        const targetZoom = clampNumber(camera.zoom, MIN_CAMERA_ZOOM, MAX_CAMERA_ZOOM);
        const deltaX = getWrappedDeltaX(x.get(), target.x);
        const distanceDp = Math.hypot(deltaX, target.y - y.get()) * getWorldSize(targetZoom);
        setCameraValues(
          values,
          { x: x.get() + deltaX, y: target.y, zoom: targetZoom },
          distanceDp <= MAX_ANIMATED_DISTANCE_DP,
        );
        // The reaction above misses a jump that precedes its first run.
        scheduleOnUI(restartIdleTimer);
      },
    }),
    [restartIdleTimer, values, x, y],
  );

  return { values, size, idleCamera, handleLayout, restartIdleTimer };
}
