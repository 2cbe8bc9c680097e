import { type ComponentType, createElement, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import type { MapViewProps } from '@/services/map/MapViewProps';

import { StandInMapView } from './StandInMapView';

export interface MapStandIn {
  /** Set it to null before the launch to simulate a build without a key. */
  MapView: ComponentType<MapViewProps> | null;
  /** While false, no map finishes loading. */
  setHasTiles(hasTiles: boolean): void;
}

export function createMapStandIn(): MapStandIn {
  const tileStore = createStore(() => ({ hasTiles: true }));

  function MapView(props: MapViewProps): ReactElement {
    return createElement(StandInMapView, { ...props, ...useStore(tileStore) });
  }

  return { MapView, setHasTiles: (hasTiles) => tileStore.setState({ hasTiles }) };
}
