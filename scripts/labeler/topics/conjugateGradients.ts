import {
  addScaledVector,
  computeDotProduct,
  getRow,
  multiplyMatrices,
  stackRows,
  type Matrix,
} from './matrix';

const MAX_ITERATION_COUNT = 500;
const RELATIVE_TOLERANCE = 1e-3;

/**
 * Solves `matrix × solution = target` for each of `targets`, by the conjugate gradient method.
 * `matrix` must be symmetric and positive definite.
 */
export async function solveLinearSystems(
  matrix: Matrix,
  targets: Float32Array[],
): Promise<Float32Array[]> {
  const systems = targets.map(target => ({
    solution: new Float32Array(target.length),
    residual: target.slice(),
    direction: target.slice(),
    squaredError: computeDotProduct(target, target),
    squaredTolerance: computeDotProduct(target, target) * RELATIVE_TOLERANCE ** 2,
  }));

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const unsolvedSystems = systems.filter(system => system.squaredError > system.squaredTolerance);
    if (unsolvedSystems.length === 0) return systems.map(system => system.solution);

    const products = await multiplyMatrices(
      stackRows(unsolvedSystems.map(system => system.direction)),
      matrix,
    );
    unsolvedSystems.forEach((system, index) => {
      const { solution, residual, direction, squaredError } = system;
      const product = getRow(products, index);
      const stepSize = squaredError / computeDotProduct(direction, product);
      addScaledVector(solution, direction, stepSize);
      addScaledVector(residual, product, -stepSize);
      system.squaredError = computeDotProduct(residual, residual);
      system.direction = residual.slice();
      addScaledVector(system.direction, direction, system.squaredError / squaredError);
    });
  }
  throw new Error(`Conjugate gradients did not converge in ${MAX_ITERATION_COUNT} iterations.`);
}
