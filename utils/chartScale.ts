const STEP_MULTIPLIERS = [1, 2, 5];
const MAX_INTERVAL_COUNT = 4;

export interface ChartScale {
  minimum: number;
  maximum: number;
  /** Round integers from `minimum` to `maximum`, ascending. Zero is always one of them. */
  gridValues: number[];
}

/** Returns the value axis that contains zero and all `values`. */
export function buildChartScale(values: number[]): ChartScale {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(minimum === 0 ? 1 : 0, ...values);
  const minimumStep = Math.max(1, (maximum - minimum) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step =
    magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minimumStep) ?? 10);

  const gridValues: number[] = [];
  for (let value = minimum - (minimum % step); value <= maximum; value += step) gridValues.push(value);
  return { minimum, maximum, gridValues };
}
