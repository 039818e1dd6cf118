export const STEP_S = 0.01;

/** After an inspiration, no trigger counts and no postponed breath starts for this long. */
export const LOCKOUT_S = 0.2;
