import { getFetalLength, getFetalWeight } from './fetalSize';

describe('getFetalLength', () => {
  it.each([
    [5, null],
    [6, { centimeters: 0.5, measure: 'crownToRump' }],
    [13, { centimeters: 6.5, measure: 'crownToRump' }],
    [14, { centimeters: 15, measure: 'crownToHeel' }],
    [20, { centimeters: 26, measure: 'crownToHeel' }],
    [40, { centimeters: 51, measure: 'crownToHeel' }],
    [41, { centimeters: 51, measure: 'crownToHeel' }],
  ])('at %i completed weeks returns %j', (completedWeeks, expected) => {
    expect(getFetalLength(completedWeeks)).toEqual(expected);
  });
});

describe('getFetalWeight', () => {
  it.each([
    [15, null],
    [16, 145],
    [20, 330],
    [28, 1200],
    [40, 3600],
  ])('at %i completed weeks returns %j', (completedWeeks, expected) => {
    expect(getFetalWeight(completedWeeks)).toBe(expected);
  });
});
