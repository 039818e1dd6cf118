import { SAME_INSTANT_S } from '../tolerances';
import { ALARM_IDS, ALARMS, type AlarmId } from './alarms';

export const SILENCE_S = 60;
export const CLEARS_AFTER_S = 20;

interface Episode {
  clearsAtS: number;
  /** Its cause has been seen since the last change. */
  isConfirmed: boolean;
}

/** Which alarms are on, until when, and whether they sound. A cause that comes and goes is one episode. */
export class AlarmEpisodes {
  /** Highest priority first. Replaced, never changed in place. */
  active: readonly AlarmId[] = [];

  private readonly episodes = new Map<AlarmId, Episode>();
  private silence: { readonly endS: number; readonly ids: readonly AlarmId[] } | null = null;

  constructor(private readonly onRaised: (id: AlarmId) => void) {}

  isOn(id: AlarmId): boolean {
    return this.episodes.has(id);
  }

  /** A cause that lasts until `subside` or `clear`. */
  persist(id: AlarmId): void {
    this.set(id, { clearsAtS: Infinity, isConfirmed: true });
  }

  /** A cause that is over as it happens. One from a breath that began before the last change confirms nothing. */
  occur(id: AlarmId, timeS: number, isOld: boolean): void {
    const isConfirmed = !isOld || (this.episodes.get(id)?.isConfirmed ?? false);
    this.set(id, { clearsAtS: timeS + CLEARS_AFTER_S, isConfirmed });
  }

  subside(id: AlarmId, timeS: number): void {
    const episode = this.episodes.get(id);
    if (episode) episode.clearsAtS = Math.min(episode.clearsAtS, timeS + CLEARS_AFTER_S);
  }

  clear(id: AlarmId): void {
    if (this.episodes.delete(id)) this.active = this.active.filter((other) => other !== id);
  }

  clearExpired(timeS: number): void {
    for (const id of this.active) {
      if (timeS >= (this.episodes.get(id)?.clearsAtS ?? 0) - SAME_INSTANT_S) this.clear(id);
    }
  }

  /** After a change: these stay on, but only until `clearUnconfirmed`, unless their cause comes back. */
  doubt(ids: readonly AlarmId[]): void {
    for (const [id, episode] of this.episodes) if (ids.includes(id)) episode.isConfirmed = false;
  }

  clearUnconfirmed(): void {
    for (const [id, { isConfirmed }] of this.episodes) if (!isConfirmed) this.clear(id);
  }

  /** Whole seconds until the tone comes back; 0 when it is not silenced. */
  silenceLeftS(timeS: number): number {
    return this.silence ? Math.max(0, Math.ceil(this.silence.endS - timeS - SAME_INSTANT_S)) : 0;
  }

  toggleSilence(timeS: number): void {
    this.silence = this.silenceLeftS(timeS) > 0 ? null : { endS: timeS + SILENCE_S, ids: this.active };
  }

  private set(id: AlarmId, episode: Episode): void {
    const wasOn = this.isOn(id);
    this.episodes.set(id, episode);
    if (wasOn) return;
    this.active = ALARM_IDS.filter((other) => this.isOn(other));
    // A new alarm must be heard. The advisory has no tone, so it has no reason to bring back another's.
    if (ALARMS[id].priority !== 'advisory' && !this.silence?.ids.includes(id)) this.silence = null;
    this.onRaised(id);
  }
}
