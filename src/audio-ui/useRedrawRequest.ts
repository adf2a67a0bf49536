import { useCallback, useEffect, useRef } from 'react';

/**
 * Returns a function that runs `redraw` on the next animation frame, once however often it is
 * called until then. The blocks that queue up during a stall therefore cost one redraw.
 */
export function useRedrawRequest(redraw: () => void): () => void {
  const redrawRef = useRef(redraw);
  const requestIdRef = useRef<number | null>(null);

  useEffect(() => {
    redrawRef.current = redraw;
  });
  useEffect(
    () => () => {
      if (requestIdRef.current !== null) cancelAnimationFrame(requestIdRef.current);
      requestIdRef.current = null;
    },
    [],
  );

  return useCallback(() => {
    requestIdRef.current ??= requestAnimationFrame(() => {
      requestIdRef.current = null;
      redrawRef.current();
    });
  }, []);
}
