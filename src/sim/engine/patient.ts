import type { Drive } from '../settings/modes';
import type { Settings } from '../settings/settings';
import { SAME_INSTANT_S } from './time';

/**
 * One compartment and its muscles: Paw = PEEP + V/C + R·flow − Pmus, solved in closed form.
 *
 * Numbers travel between the engine's parts in fields such as these rather than as arguments, because
 * V8 allocates a box for each fractional number that it passes to a function it has not inlined.
 */
export class Patient {
  timeS = 0;
  /** The time that `advance` moves to. */
  targetS = 0;

  /** Above the relaxed volume at the set PEEP, trapped gas included. */
  volumeMl = 0;
  flowMlPerS = 0;
  airwayCmH2O = 0;
  muscleCmH2O = 0;
  /** Counts the patient's cycles from 0, so that each effort can be told from the next. */
  effortIndex = 0;

  /** What the last `advance` covered. */
  spanS = 0;
  spanVolumeMl = 0;
  spanPressureCmH2OS = 0;

  private driveStartS = 0;
  private cyclesAtChange = 0;
  private changeS = 0;

  constructor(
    private settings: Settings,
    private drive: Drive,
  ) {}

  get elasticCmH2O(): number {
    return this.volumeMl / this.settings.complianceMlPerCmH2O;
  }

  /** A new effort rate carries on from the same point of the cycle; a stopped patient starts a new one. */
  configure(settings: Settings): void {
    const cycles = this.cyclesAtChange + ((this.timeS - this.changeS) * this.settings.patientRate) / 60;
    this.cyclesAtChange = settings.patientRate === 0 ? Math.ceil(cycles) : cycles;
    this.changeS = this.timeS;
    this.settings = settings;
    this.updateMuscle();
    this.updateAirway();
  }

  connect(drive: Drive): void {
    this.drive = drive;
    this.driveStartS = this.timeS;
    this.updateAirway();
  }

  rewind(timeS: number, volumeMl: number, drive: Drive): void {
    this.timeS = timeS;
    this.volumeMl = volumeMl;
    this.updateMuscle();
    this.connect(drive);
  }

  advance(): void {
    const { complianceMlPerCmH2O: compliance, resistanceCmH2OPerLPerS } = this.settings;
    const { drive, volumeMl, flowMlPerS, muscleCmH2O: muscleBefore } = this;
    const resistance = resistanceCmH2OPerLPerS / 1000;
    const spanS = this.targetS - this.timeS;
    this.timeS = this.targetS;
    this.updateMuscle();
    const muscleRise = this.muscleCmH2O - muscleBefore;

    if (drive.controls === 'pressure') {
      const timeConstants = spanS / (resistance * compliance);
      const settled = -Math.expm1(-timeConstants);
      this.spanVolumeMl =
        (compliance * (drive.abovePeepCmH2O + muscleBefore) - volumeMl) * settled +
        compliance * muscleRise * (1 - settled / timeConstants);
      this.spanPressureCmH2OS = (drive.peepCmH2O + drive.abovePeepCmH2O) * spanS;
    } else {
      const flowRise = drive.flowSlopeMlPerS2 * spanS;
      const meanVolumeMl = volumeMl + (flowMlPerS / 2 + flowRise / 6) * spanS;
      this.spanVolumeMl = (flowMlPerS + flowRise / 2) * spanS;
      this.spanPressureCmH2OS =
        (drive.peepCmH2O + meanVolumeMl / compliance - muscleBefore - muscleRise / 2) * spanS +
        resistance * this.spanVolumeMl;
    }
    this.spanS = spanS;
    this.volumeMl += this.spanVolumeMl;
    this.updateAirway();
  }

  private updateMuscle(): void {
    const { muscleAmplitudeCmH2O, patientRate, inspTimeFraction } = this.settings;
    const cycles = this.cyclesAtChange + ((this.timeS - this.changeS) * patientRate) / 60;
    this.effortIndex = Math.floor(cycles);
    const progress = (cycles - this.effortIndex) / inspTimeFraction;
    const isRelaxed = progress < SAME_INSTANT_S || progress > 1 - SAME_INSTANT_S;
    this.muscleCmH2O = isRelaxed ? 0 : muscleAmplitudeCmH2O * Math.sin(Math.PI * progress);
  }

  /** The drive fixes one of pressure and flow; the equation of motion gives the other. */
  private updateAirway(): void {
    const { drive } = this;
    const resistance = this.settings.resistanceCmH2OPerLPerS / 1000;
    const alveolarCmH2O = this.volumeMl / this.settings.complianceMlPerCmH2O - this.muscleCmH2O;
    if (drive.controls === 'pressure') {
      this.airwayCmH2O = drive.peepCmH2O + drive.abovePeepCmH2O;
      this.flowMlPerS = (drive.abovePeepCmH2O - alveolarCmH2O) / resistance;
    } else {
      this.flowMlPerS = drive.startFlowMlPerS + drive.flowSlopeMlPerS2 * (this.timeS - this.driveStartS);
      this.airwayCmH2O = drive.peepCmH2O + alveolarCmH2O + resistance * this.flowMlPerS;
    }
  }
}
