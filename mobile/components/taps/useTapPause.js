import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect, useRef, useState } from 'react';
import { useSteadyHandler } from '../../src/utils/useSteadyHandler';
import { useTapGuard } from './TapGuard';

// How far a finger strays between two taps.
const DRIFT = 16;

export const InSheetContext = createContext(false);

// Only height is compared, since screens slide in sideways. A screen reader's tap has no place, and counts everywhere.
const spans = (view, y) => {
  if (y === undefined) return true;
  const { top, bottom } = view.getBoundingClientRect();
  return y > top - DRIFT && y < bottom + DRIFT;
};

/** Puts a control under the tap guard. A change of `meaning` makes it a new one. */
const useTapPause = (meaning, onPress) => {
  const guard = useTapGuard();
  const screen = useContext(NavigationContext);
  const slides = useContext(InSheetContext);
  const ref = useRef(null);
  const press = useSteadyHandler((event) => onPress?.(event));
  const [isPaused, setPaused] = useState(false);
  const [control] = useState(() => ({
    setPaused,
    isAt: (y) => screen?.isFocused() !== false && spans(ref.current, y),
  }));

  useLayoutEffect(() => guard.appeared(control, { slides }), [guard, control, slides, meaning]);
  useLayoutEffect(() => () => guard.removed(control), [guard, control]);

  // A key's event has no place.
  const handlePress = (event) => guard.tapped(control, event?.nativeEvent?.pageY, () => press(event));
  return { ref, isPaused, handlePress };
};

export default useTapPause;
