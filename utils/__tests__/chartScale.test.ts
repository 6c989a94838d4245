import { buildChartScale } from '../chartScale';

test('uses round grid values from zero', () => {
  expect(buildChartScale([98_000, 210_300]).gridValues).toEqual([0, 100_000, 200_000]);
});

test('extends below zero for a negative value', () => {
  expect(buildChartScale([-3600, 4000])).toEqual({
    minimum: -3600,
    maximum: 4000,
    gridValues: [-2000, 0, 2000, 4000],
  });
});

test('never uses a fractional grid value', () => {
  expect(buildChartScale([1, 2]).gridValues).toEqual([0, 1, 2]);
});

test('has a non-empty range when every value is zero', () => {
  expect(buildChartScale([0, 0])).toMatchObject({ minimum: 0, maximum: 1 });
});
