import { withChange } from '../settings/conflicts';
import { NEW_CASE } from '../settings/fields';
import type { Settings } from '../settings/settings';

export type Difficulty = 'basic' | 'intermediate' | 'advanced';

export interface Scenario {
  readonly id: string;
  readonly title: string;
  /** The clinical picture in one line. */
  readonly summary: string;
  readonly difficulty: Difficulty;
  /** What to look at and what to aim for. It gives volumes per kg, which hold in either volume unit. */
  readonly description: string;
  readonly learningPoints: readonly string[];
  /** The patient, and the settings that the learner is asked to improve. */
  readonly settings: Settings;
}

export const SCENARIOS: readonly Scenario[] = [
  {
    id: 'oversized-breaths',
    title: 'Oversized breaths after surgery',
    summary: 'A small, sedated patient just back from theatre.',
    difficulty: 'basic',
    description:
      'Check the tidal volume against ideal body weight, then do an inspiratory hold. ' +
      'Aim for 6 to 8 mL/kg and a driving pressure of 15 or less, and keep minute ventilation near 7 L/min.',
    learningPoints: [
      'Size the breath to ideal body weight: the same volume is far more per kg in a short patient.',
      'Driving pressure is tidal volume divided by compliance, so it falls in step with the breath.',
      'A higher rate gives back the minute ventilation that a smaller breath takes away.',
    ],
    settings: withChange(NEW_CASE, {
      complianceMlPerCmH2O: 45,
      resistanceCmH2OPerLPerS: 13,
      ibwKg: 52,
      tidalVolumeMl: 750,
      setRate: 12,
    }),
  },
  {
    id: 'stiff-lungs',
    title: 'Stiff lungs on pressure control',
    summary: 'Pneumonia has lowered compliance overnight.',
    difficulty: 'basic',
    description:
      'The pressures look gentle, so watch Vte and minute ventilation. ' +
      'Ideal body weight is 55 kg: aim for about 6 mL/kg and 7 L/min, with a driving pressure of 15 or less.',
    learningPoints: [
      'Pressure control fixes the pressure; the volume depends on the lungs. Lower compliance and Vte falls while PIP stays put.',
      'Once inspiratory flow has reached zero, a longer Ti adds no volume.',
      'Stiff lungs empty quickly, so they take a high rate with little trapping.',
    ],
    settings: withChange(NEW_CASE, {
      complianceMlPerCmH2O: 24,
      resistanceCmH2OPerLPerS: 12,
      ibwKg: 55,
      mode: 'PC_CMV',
      inspPressureCmH2O: 8,
      setRate: 14,
      peepCmH2O: 8,
    }),
  },
  {
    id: 'breathing-trial',
    title: 'Spontaneous breathing trial',
    summary: 'Awake and recovering, on a trial of CPAP.',
    difficulty: 'basic',
    description:
      'Judge whether this trial passes: RR total divided by Vte in litres should stay under 105. ' +
      'To see one fail, set compliance to 30, effort amplitude to 8 and effort rate to 32.',
    learningPoints: [
      'On CPAP the pressure trace is flat: the patient moves all of the gas.',
      'A failing trial is fast and shallow, and minute ventilation alone can hide it.',
      'CPAP has no backup here: take the effort away and only the apnoea alarm answers.',
    ],
    settings: withChange(NEW_CASE, {
      complianceMlPerCmH2O: 54,
      resistanceCmH2OPerLPerS: 13,
      muscleAmplitudeCmH2O: 12,
      patientRate: 16,
      inspTimeFraction: 0.4,
      mode: 'CPAP',
    }),
  },
  {
    id: 'ards',
    title: 'ARDS',
    summary: 'Septic and deeply sedated, with stiff, wet lungs.',
    difficulty: 'intermediate',
    description:
      'Do an inspiratory hold and read Pplat and driving pressure. ' +
      'Aim for about 6 mL/kg, Pplat under 30 and a driving pressure of 15 or less, and keep minute ventilation near 10 L/min.',
    learningPoints: [
      'With low compliance, even 8 mL/kg can take Pplat above 30.',
      'A smaller breath lowers Pplat and driving pressure together.',
      'After raising the rate, check with an expiratory hold that no gas is trapped.',
    ],
    settings: withChange(NEW_CASE, {
      complianceMlPerCmH2O: 28,
      resistanceCmH2OPerLPerS: 12,
      tidalVolumeMl: 560,
      setRate: 18,
      flowPattern: 'decelerating',
      peepCmH2O: 12,
      fio2: 0.6,
    }),
  },
  {
    id: 'simv-without-support',
    title: 'SIMV without support',
    summary: 'Weak and breathing fast between mandatory breaths.',
    difficulty: 'intermediate',
    description:
      'Compare the mandatory breaths with those that the patient takes between them. ' +
      'Ideal body weight is 70 kg: aim for spontaneous breaths of at least 5 mL/kg, without raising the set rate.',
    learningPoints: [
      'SIMV guarantees only the mandatory breaths; the others get just the pressure support that you set.',
      'Vte changes from breath to breath, so read the volume trace as well as the number.',
      'Pressure support enlarges the spontaneous breaths and leaves the mandatory rate as it is.',
    ],
    settings: withChange(NEW_CASE, {
      complianceMlPerCmH2O: 40,
      resistanceCmH2OPerLPerS: 12,
      muscleAmplitudeCmH2O: 5,
      patientRate: 26,
      mode: 'VC_SIMV',
      tidalVolumeMl: 450,
      setRate: 6,
      pressureSupportCmH2O: 0,
    }),
  },
  {
    id: 'severe-asthma',
    title: 'Severe asthma',
    summary: 'Just intubated and paralysed, with tight airways.',
    difficulty: 'intermediate',
    description:
      'See whether expiratory flow reaches zero before the next breath, then do both holds. ' +
      'Aim for an auto-PEEP of 1 or less, and accept a low minute ventilation.',
    learningPoints: [
      'Flow that has not returned to zero means trapped gas, which lifts the volume trace off its baseline.',
      'A wide gap between PIP and Pplat is resistance, not stiff lungs.',
      'A lower rate lengthens expiration far more than a faster inspiratory flow does.',
    ],
    settings: withChange(NEW_CASE, {
      complianceMlPerCmH2O: 60,
      resistanceCmH2OPerLPerS: 35,
      tidalVolumeMl: 550,
      setRate: 26,
      flowPattern: 'decelerating',
      peakFlowLpm: 45,
      peepCmH2O: 0,
    }),
  },
  {
    id: 'copd-missed-efforts',
    title: 'COPD with missed efforts',
    summary: 'Uneasy on generous support, despite a slow rate.',
    difficulty: 'advanced',
    description:
      'Compare RR total with the effort rate, and look for bumps in the flow trace that start no breath. ' +
      'Aim for one breath for every effort.',
    learningPoints: [
      'RR total counts breaths, not efforts: a calm rate can hide a patient who breathes twice as fast.',
      'An effort must overcome auto-PEEP before it can trigger.',
      'Less support and a higher cycle-off shorten the breath and leave time to exhale.',
    ],
    settings: withChange(NEW_CASE, {
      complianceMlPerCmH2O: 60,
      resistanceCmH2OPerLPerS: 22,
      muscleAmplitudeCmH2O: 6,
      patientRate: 22,
      mode: 'PSV',
      pressureSupportCmH2O: 18,
      cycleOffPercent: 10,
    }),
  },
  {
    id: 'double-triggering',
    title: 'Double triggering',
    summary: 'Strong, long efforts against short, small breaths.',
    difficulty: 'advanced',
    description:
      'Look for breaths that come in pairs, and at how high the volume trace climbs. ' +
      'Aim for one breath per effort, without raising the tidal volume.',
    learningPoints: [
      'An effort that outlasts the inspiration triggers a second breath on top of the first.',
      'Stacked breaths nearly double the volume in the lungs, whatever is set.',
      'A lower, decelerating flow lengthens inspiration until it matches the effort.',
    ],
    settings: withChange(NEW_CASE, {
      complianceMlPerCmH2O: 35,
      ibwKg: 60,
      muscleAmplitudeCmH2O: 12,
      patientRate: 18,
      inspTimeFraction: 0.45,
      tidalVolumeMl: 360,
      setRate: 14,
      peakFlowLpm: 70,
      peepCmH2O: 8,
    }),
  },
];

export function findScenario(id: string | null): Scenario | undefined {
  return SCENARIOS.find((scenario) => scenario.id === id);
}
