import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const TIMING_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface AnimatedState<Value> {
  /** The value on screen, which trails `getValue()` during an animation. */
  displayedValue: SharedValue<Value>;
  getValue: () => Value;
  setValue: (value: Value) => void;
  animateValue: (value: Value) => void;
}

/**
 * Holds a record of numbers on the UI thread. `getValue` returns an animation's end value, so that
 * quickly repeated actions add up. The functions are worklets.
 */
export function useAnimatedState<Key extends string>(
  initialValue: Record<Key, number>,
): AnimatedState<Record<Key, number>> {
  const targetValue = useSharedValue(initialValue);
  const displayedValue = useSharedValue(initialValue);
  return {
    displayedValue,
    getValue: () => {
      'worklet';
      return targetValue.get();
    },
    setValue: (value) => {
      'worklet';
      targetValue.set(value);
      displayedValue.set(value);
    },
    animateValue: (value) => {
      'worklet';
      targetValue.set(value);
      displayedValue.set(withTiming(value, TIMING_CONFIG));
    },
  };
}
