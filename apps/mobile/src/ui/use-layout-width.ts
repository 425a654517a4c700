import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** A view's width, for content that needs it as a number. Until the first layout, the window's width less `inset`. */
export function useLayoutWidth(inset: number): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || windowWidth - inset,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
