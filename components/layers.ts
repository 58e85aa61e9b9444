import { createContext, use, useEffect, useId } from 'react';
import { create } from 'zustand';

// iOS presents one modal from the screen, one more from inside that one, and so on. Sheets that are
// siblings therefore take turns, and dialogs and toasts are drawn by whichever layer is on top.

/** How many sheets enclose a component. */
export const LayerDepth = createContext(0);

const useLayers = create<{ id: string; depth: number }[]>(() => []);

/** Joins the queue at this depth, and says whether it is this sheet's turn. */
export function useLayerTurn(): boolean {
  const id = useId();
  const depth = use(LayerDepth);
  useEffect(() => {
    useLayers.setState((layers) => [...layers, { id, depth }], true);
    return () => useLayers.setState((layers) => layers.filter((layer) => layer.id !== id), true);
  }, [id, depth]);
  return useLayers((layers) => layers.find((layer) => layer.depth === depth)?.id === id);
}

export function useIsTopLayer(): boolean {
  const depth = use(LayerDepth);
  return useLayers((layers) => layers.every((layer) => layer.depth < depth));
}
