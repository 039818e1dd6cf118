// Two values closer than these are the same. They absorb rounding error only, and lie far below what is shown.
export const SAME_INSTANT_S = 1e-9;
export const SAME_PRESSURE_CMH2O = 1e-5;
export const SAME_FRACTION = 1e-9;
