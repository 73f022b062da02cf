import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a width, 0 until the first layout, and the `onLayout` handler that measures it. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  function measureWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports 0. Keeping the last width avoids a redraw on return.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }
  return [width, measureWidth] as const;
}
