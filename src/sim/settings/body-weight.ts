import type { Quantity } from './fields';

export type Sex = 'male' | 'female';

/** Outside this range the formula leaves the model's 30 to 120 kg. */
export const HEIGHT: Quantity = { label: 'Height', unit: 'cm', min: 136, max: 229, step: 1, decimals: 1 };

export function idealBodyWeightKg(heightCm: number, sex: Sex): number {
  return (sex === 'male' ? 50 : 45.5) + 0.91 * (heightCm - 152.4);
}
