import type { Muscles } from './muscles';
import type { PatientState } from './patient';
import { isHold, type Phase } from './phase';

const MAX_TRIGGERS_PER_EFFORT = 2;
const PEAK_PROGRESS = 0.5;

interface Effort {
  readonly index: number;
  triggerCount: number;
  /** A breath was cut at the pressure limit while it was under way. */
  metCut: boolean;
  metHold: boolean;
  outlastedInspiration: boolean;
  peak: { readonly timeS: number; readonly phase: Phase } | null;
  isOver: boolean;
}

/** What a trigger amounts to. */
export interface Trigger {
  /** Its effort was already under way as the last inspiration ended. */
  readonly isStacked: boolean;
  /** Its effort has triggered before. */
  readonly isRepeat: boolean;
}

/** Follows each of the patient's efforts: whether it may still trigger, and what came of it. */
export class EffortLedger {
  private effort: Effort | null = null;

  /** `onUnanswered` hears of each effort that triggered nothing, with the time of its peak if that fell in expiration. */
  constructor(
    private readonly muscles: Muscles,
    private readonly onUnanswered: (missedAtS: number | null) => void,
  ) {}

  /** Takes every state that the patient passes through. */
  follow({ timeS, muscleCmH2O }: PatientState, phase: Phase): void {
    if (muscleCmH2O <= 0) {
      this.close();
      return;
    }
    const effort = this.effortAt(timeS);
    if (isHold(phase)) effort.metHold = true;
    if (effort.peak === null && this.muscles.progressAt(timeS) >= PEAK_PROGRESS) effort.peak = { timeS, phase };
  }

  mayTrigger(timeS: number): boolean {
    const { effort } = this;
    if (effort?.index !== this.muscles.effortIndexAt(timeS)) return true;
    return effort.triggerCount < MAX_TRIGGERS_PER_EFFORT && !effort.metCut;
  }

  countTrigger(timeS: number): Trigger {
    const effort = this.effortAt(timeS);
    return { isStacked: effort.outlastedInspiration, isRepeat: effort.triggerCount++ > 0 };
  }

  endInspiration({ timeS, muscleCmH2O }: PatientState, wasCut: boolean): void {
    if (muscleCmH2O <= 0) return;
    const effort = this.effortAt(timeS);
    effort.outlastedInspiration = true;
    effort.metCut ||= wasCut;
  }

  private effortAt(timeS: number): Effort {
    const index = this.muscles.effortIndexAt(timeS);
    if (this.effort?.index === index) return this.effort;
    this.close();
    const unmet = { metCut: false, metHold: false, outlastedInspiration: false };
    return (this.effort = { index, triggerCount: 0, ...unmet, peak: null, isOver: false });
  }

  private close(): void {
    const { effort } = this;
    if (effort === null || effort.isOver) return;
    effort.isOver = true;
    // A hold ignores triggers on purpose, so an effort that met one says nothing about the settings.
    if (effort.triggerCount > 0 || effort.metHold) return;
    this.onUnanswered(effort.peak?.phase === 'expiration' ? effort.peak.timeS : null);
  }
}
