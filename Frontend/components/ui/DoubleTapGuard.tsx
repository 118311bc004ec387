import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasRunAction } from './useAction';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent for `DOUBLE_TAP_INTERVAL_MS` after mounting. It absorbs the second half of a double
 * tap, which would otherwise press the control that has just appeared at the same position.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(hasRunAction);
  useEffect(() => {
    const handle = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(handle);
  }, []);
  return isActive ? <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
