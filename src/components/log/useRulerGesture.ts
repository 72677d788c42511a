import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MEASUREMENT_LIMITS } from '../../domain/challenge/measurements';
import { toTenths } from '../../domain/numbers';
import { DURATION_MS } from '../../theme/tokens';
import { TICK_SPACING } from './RulerSegment';

const MIN_TENTHS = toTenths(MEASUREMENT_LIMITS.weight.min);
const MAX_TENTHS = toTenths(MEASUREMENT_LIMITS.weight.max);
/** Points per second. A slower release snaps to the nearest tick. */
const MIN_FLING_VELOCITY = 300;
const FLING_SECONDS = 0.12;
const ACTIVATION_DISTANCE = 4;
/** A touch that first moves this far vertically scrolls the screen instead. */
const SCROLL_DISTANCE = 10;
const SETTLE_EASING = Easing.out(Easing.cubic);

/**
 * Keeps the ruler's position, in tenths of a kg, on the UI thread. While the user
 * moves the ruler it drives `onDrag`; at other times it follows `tenths`.
 */
export function useRulerGesture(
  tenths: number,
  onDrag: (tenths: number) => void
) {
  const position = useSharedValue(tenths);
  const dragOrigin = useSharedValue(tenths);
  const isUserDriven = useSharedValue(false);
  const [draggedTenths, setDraggedTenths] = useState(tenths);

  function reportDrag(tick: number) {
    setDraggedTenths(tick);
    onDrag(tick);
  }

  const followValue = useEffectEvent((newTenths: number) => {
    // A value from a stepper or the keyboard interrupts a ruler that is settling.
    if (isUserDriven.get() && newTenths === draggedTenths) return;
    isUserDriven.set(false);
    position.set(withTiming(newTenths, { duration: DURATION_MS.short }));
  });

  useEffect(() => followValue(tenths), [tenths]);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (tick, previousTick) => {
      if (isUserDriven.get() && tick !== previousTick) {
        scheduleOnRN(reportDrag, tick);
      }
    }
  );

  const gesture = Gesture.Pan()
    .withTestId('ruler-pan')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(() => {
      cancelAnimation(position);
      isUserDriven.set(true);
      dragOrigin.set(position.get());
    })
    .onUpdate(({ translationX }) => {
      position.set(
        clamp(
          dragOrigin.get() - translationX / TICK_SPACING,
          MIN_TENTHS,
          MAX_TENTHS
        )
      );
    })
    .onEnd(({ velocityX }) => {
      const flingDistance =
        Math.abs(velocityX) < MIN_FLING_VELOCITY
          ? 0
          : velocityX * FLING_SECONDS;
      const target = clamp(
        Math.round(position.get() - flingDistance / TICK_SPACING),
        MIN_TENTHS,
        MAX_TENTHS
      );
      position.set(
        withTiming(
          target,
          { duration: DURATION_MS.medium, easing: SETTLE_EASING },
          isFinished => {
            if (!isFinished) return;
            isUserDriven.set(false);
            scheduleOnRN(reportDrag, target);
          }
        )
      );
    });

  return { gesture, position };
}
