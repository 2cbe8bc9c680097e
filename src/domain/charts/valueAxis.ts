export interface ValueTick {
  text: string;
  y: number;
}

/** The vertical axis of a chart. */
export interface ValueAxis {
  getY(value: number): number;
  ticks: ValueTick[];
}
