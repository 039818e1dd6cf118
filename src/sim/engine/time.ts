export const STEP_S = 0.01;

/** Two instants closer than this are the same instant; it absorbs floating-point error only. */
export const SAME_INSTANT_S = 1e-9;

/** After an inspiration, no trigger counts and no postponed breath starts for this long. */
export const LOCKOUT_S = 0.2;
