import { addScaledVector, computeDotProduct } from '../../../backend/src/labeler/topics/vectors';

const RELATIVE_TOLERANCE = 1e-3;

/** Multiplies each of `vectors` by one symmetric, positive definite matrix. */
export type LinearOperator = (vectors: Float32Array[]) => Promise<Float32Array[]>;

/**
 * Solves `applyMatrix(solution) = target` for each of `targets` by the conjugate gradient method.
 * After `maxIterationCount` iterations it returns the current approximations.
 */
export async function solveLinearSystems(
  applyMatrix: LinearOperator,
  targets: Float32Array[],
  maxIterationCount: number,
): Promise<Float32Array[]> {
  const systems = targets.map(target => ({
    solution: new Float32Array(target.length),
    residual: target.slice(),
    direction: target.slice(),
    squaredError: computeDotProduct(target, target),
    squaredTolerance: computeDotProduct(target, target) * RELATIVE_TOLERANCE ** 2,
  }));

  for (let iteration = 0; iteration < maxIterationCount; iteration++) {
    const unsolvedSystems = systems.filter(system => system.squaredError > system.squaredTolerance);
    if (unsolvedSystems.length === 0) break;

    const products = await applyMatrix(unsolvedSystems.map(system => system.direction));
    for (const [index, system] of unsolvedSystems.entries()) {
      const product = products[index];
      if (!product) throw new Error(`applyMatrix returned no product for vector ${index}.`);
      const { solution, residual, direction, squaredError } = system;
      const stepSize = squaredError / computeDotProduct(direction, product);
      addScaledVector(solution, direction, stepSize);
      addScaledVector(residual, product, -stepSize);
      system.squaredError = computeDotProduct(residual, residual);
      system.direction = residual.slice();
      addScaledVector(system.direction, direction, system.squaredError / squaredError);
    }
  }
  return systems.map(system => system.solution);
}
