export const TRANSITION_MS = 180;

/** A second tap within this interval is a glove's accidental double tap. */
export const DOUBLE_TAP_MS = 350;
