export type Phase = 'inspiration' | 'inspiratoryHold' | 'expiration' | 'expiratoryHold';

export function isHold(phase: Phase): boolean {
  return phase === 'inspiratoryHold' || phase === 'expiratoryHold';
}
