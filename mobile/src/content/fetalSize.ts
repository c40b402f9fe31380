interface FetalLength {
  centimeters: number;
  /** Tables measure crown to rump through 13 completed weeks and crown to heel after that. */
  measure: 'crownToRump' | 'crownToHeel';
}

const FIRST_LENGTH_WEEK = 6;
const LAST_CROWN_TO_RUMP_WEEK = 13;
// Published weight tables disagree widely before 16 completed weeks.
const FIRST_WEIGHT_WEEK = 16;

/** Average lengths for 6 to 40 completed weeks. */
const LENGTHS_IN_CENTIMETERS = [
  0.5, 1.0, 1.6, 2.3, 3.1, 4.1, 5.4, 6.7, 14.7, 16.7, 18.6, 20.4, 22.2, 24.0, 25.7, 27.4, 29.0,
  30.6, 32.2, 33.7, 35.1, 36.6, 37.6, 39.3, 40.5, 41.8, 43.0, 44.1, 45.3, 46.3, 47.3, 48.3, 49.3,
  50.1, 51.0,
];

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Returns the rounded average length, or null before 6 weeks. After 40 weeks it stays the same. */
export function getFetalLength(completedWeeks: number): FetalLength | null {
  const index = Math.min(completedWeeks - FIRST_LENGTH_WEEK, LENGTHS_IN_CENTIMETERS.length - 1);
  const centimeters = LENGTHS_IN_CENTIMETERS[index];
  if (centimeters === undefined) return null;
  return completedWeeks <= LAST_CROWN_TO_RUMP_WEEK
    ? { centimeters: roundToMultiple(centimeters, 0.5), measure: 'crownToRump' }
    : { centimeters: Math.round(centimeters), measure: 'crownToHeel' };
}

/** Returns the rounded Hadlock (1991) median in grams, or null before 16 weeks. */
export function getFetalWeight(completedWeeks: number): number | null {
  if (completedWeeks < FIRST_WEIGHT_WEEK) return null;
  const grams = Math.exp(0.578 + 0.332 * completedWeeks - 0.00354 * completedWeeks ** 2);
  return roundToMultiple(grams, grams < 1000 ? 5 : 50);
}
