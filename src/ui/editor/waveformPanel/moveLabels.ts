/** The accessibility actions of whatever is dragged along a waveform. */
export const MOVE_LABELS = { incrementLabel: 'Move later', decrementLabel: 'Move earlier' };
