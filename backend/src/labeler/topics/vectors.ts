export function computeDotProduct(first: Float32Array | Int8Array, second: Float32Array): number {
  let dotProduct = 0;
  for (let index = 0; index < first.length; index++) {
    dotProduct += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return dotProduct;
}

/** Adds `factor * vector` to `target` in place. */
export function addScaledVector(target: Float32Array, vector: Float32Array, factor: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) + factor * (vector[index] ?? 0);
  }
}

export function scaleVector(vector: Float32Array, factor: number): Float32Array {
  const scaledVector = new Float32Array(vector.length);
  addScaledVector(scaledVector, vector, factor);
  return scaledVector;
}

export function computeMeanVector(vectors: Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) addScaledVector(mean, vector, 1 / vectors.length);
  return mean;
}
