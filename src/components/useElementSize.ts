import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type ElementSize = { width: number; height: number; onLayout: (event: LayoutChangeEvent) => void };

/** Size of the view that receives `onLayout`; 0 by 0 until its first layout. */
export function useElementSize(): ElementSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setSize({ width: layout.width, height: layout.height });
  }, []);
  return { ...size, onLayout };
}
