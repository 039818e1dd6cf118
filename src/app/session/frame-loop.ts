import { STEP_S } from '../../sim/engine/time';

/** After a stall the simulation carries on from where it was, instead of racing to catch up. */
const MAX_FRAME_S = 0.25;

/** Turns animation frames into whole simulation steps, so that no result depends on the frame rate. */
export class FrameLoop {
  /** Real time that has passed but does not yet make a whole step. */
  spareS = 0;

  private request: number | null = null;
  private lastFrameMs: number | null = null;

  constructor(private readonly onFrame: (steps: number) => void) {}

  start(): void {
    if (this.request !== null) return;
    this.lastFrameMs = null;
    this.request = requestAnimationFrame(this.tick);
  }

  stop(): void {
    if (this.request !== null) cancelAnimationFrame(this.request);
    this.request = null;
  }

  private readonly tick = (frameMs: number): void => {
    this.request = requestAnimationFrame(this.tick);
    this.spareS += Math.min(MAX_FRAME_S, (frameMs - (this.lastFrameMs ?? frameMs)) / 1000);
    this.lastFrameMs = frameMs;
    const steps = Math.floor(this.spareS / STEP_S);
    this.spareS -= steps * STEP_S;
    this.onFrame(steps);
  };
}
