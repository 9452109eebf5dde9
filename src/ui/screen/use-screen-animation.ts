import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** How a stack brings a screen in. Asked of the system, so that start-up needs no Reanimated. */
export function useScreenAnimation(): 'fade' | 'default' {
  const [reduced, setReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setReduced), []);
  return reduced ? 'fade' : 'default';
}
