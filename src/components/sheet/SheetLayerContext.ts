import noop from 'lodash/noop';
import { createContext } from 'react';

interface SheetLayers {
  /** Undefined while no sheet is open. */
  topLayerId?: string;
  /** Puts `layerId` above the other layers. Returns the function that removes it. */
  addLayer(layerId: string): () => void;
}

export const SheetLayerContext = createContext<SheetLayers>({ addLayer: () => noop });
