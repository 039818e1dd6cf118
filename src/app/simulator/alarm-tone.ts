import { Injectable } from '@angular/core';

export type TonePriority = 'high' | 'medium';

/** High priority is higher, faster and more frequent, so that the ear can tell them apart. */
const BURSTS: Readonly<Record<TonePriority, { pitchHz: number; pulseStartsS: number[]; everyMs: number }>> = {
  high: { pitchHz: 880, pulseStartsS: [0, 0.2, 0.4, 0.8, 1], everyMs: 3000 },
  medium: { pitchHz: 587, pulseStartsS: [0, 0.35, 0.7], everyMs: 7000 },
};
const PULSE_S = 0.16;
const ATTACK_S = 0.02;
const PEAK_GAIN = 0.2;

@Injectable({ providedIn: 'root' })
export class AlarmTone {
  private context?: AudioContext;

  /** Sounds until the returned function is called. */
  start(priority: TonePriority): () => void {
    // Otherwise the iPhone's silent switch mutes it. Only WebKit has this setting.
    const { audioSession } = navigator as { audioSession?: { type: string } };
    if (audioSession) audioSession.type = 'playback';
    const context = (this.context ??= new AudioContext());
    const { pitchHz, pulseStartsS, everyMs } = BURSTS[priority];
    const gain = new GainNode(context, { gain: 0 });
    gain.connect(context.destination);
    const oscillator = context.createOscillator();
    oscillator.frequency.value = pitchHz;
    oscillator.connect(gain);
    oscillator.start();

    const burst = (): void => {
      // A browser keeps sound suspended until the user has touched the page.
      void context.resume();
      gain.gain.cancelScheduledValues(context.currentTime);
      for (const offsetS of pulseStartsS) {
        const startS = context.currentTime + offsetS;
        gain.gain
          .setValueAtTime(0, startS)
          .linearRampToValueAtTime(PEAK_GAIN, startS + ATTACK_S)
          .linearRampToValueAtTime(0, startS + PULSE_S);
      }
    };
    burst();
    const timer = setInterval(burst, everyMs);

    return () => {
      clearInterval(timer);
      oscillator.stop();
      gain.disconnect();
      void context.suspend();
    };
  }
}
