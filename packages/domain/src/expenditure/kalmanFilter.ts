type Vector = readonly number[];
type Matrix = readonly Vector[];

/** A multivariate normal distribution over a state vector. */
export interface GaussianState {
  mean: Vector;
  covariance: Matrix;
  /** Of the measurements so far, up to a constant that depends only on their count. */
  logLikelihood: number;
}

function multiplyVectors(first: Vector, second: Vector): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
}

function addScaledVector(vector: Vector, addend: Vector, scale: number): Vector {
  return vector.map((value, index) => value + scale * (addend[index] ?? 0));
}

/** Returns `first` × transpose(`second`). */
function multiplyByTranspose(first: Matrix, second: Matrix): Matrix {
  return first.map((row) => second.map((column) => multiplyVectors(row, column)));
}

function createDiagonalMatrix(diagonal: Vector): Matrix {
  return diagonal.map((value, rowIndex) =>
    diagonal.map((_, columnIndex) => (rowIndex === columnIndex ? value : 0)),
  );
}

export function createIndependentState(mean: Vector, variances: Vector): GaussianState {
  return { mean, covariance: createDiagonalMatrix(variances), logLikelihood: 0 };
}

/** Advances the state by x' = `transition`·x + `input`, with independent `noiseVariances`. */
export function predictState(
  { mean, covariance, logLikelihood }: GaussianState,
  transition: Matrix,
  input: Vector,
  noiseVariances: Vector,
): GaussianState {
  const noise = createDiagonalMatrix(noiseVariances);
  // The covariance is symmetric, so it is its own transpose.
  const propagated = multiplyByTranspose(multiplyByTranspose(transition, covariance), transition);
  const transitionedMean = transition.map((row) => multiplyVectors(row, mean));
  return {
    mean: addScaledVector(transitionedMean, input, 1),
    covariance: propagated.map((row, index) => addScaledVector(row, noise[index] ?? [], 1)),
    logLikelihood,
  };
}

/** Conditions the state on `value`, a measurement of `coefficients`·x with `noiseVariance`. */
export function updateState(
  { mean, covariance, logLikelihood }: GaussianState,
  coefficients: Vector,
  value: number,
  noiseVariance: number,
): GaussianState {
  const crossCovariance = covariance.map((row) => multiplyVectors(row, coefficients));
  const innovation = value - multiplyVectors(coefficients, mean);
  const innovationVariance = multiplyVectors(coefficients, crossCovariance) + noiseVariance;
  return {
    mean: addScaledVector(mean, crossCovariance, innovation / innovationVariance),
    covariance: covariance.map((row, index) =>
      addScaledVector(row, crossCovariance, -(crossCovariance[index] ?? 0) / innovationVariance),
    ),
    logLikelihood:
      logLikelihood - (innovation ** 2 / innovationVariance + Math.log(innovationVariance)) / 2,
  };
}
