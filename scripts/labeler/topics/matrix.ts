import { Tensor, type InferenceSession } from 'onnxruntime-node';

import { createNode, createSession } from '../../../backend/src/labeler/topics/onnxGraph';

/** A dense matrix in row-major order. */
export interface Matrix {
  values: Float32Array;
  rowCount: number;
  columnCount: number;
}

type TransposedOperand = 'none' | 'left' | 'right';

const productSessions = new Map<TransposedOperand, InferenceSession>();

async function getProductSession(transposed: TransposedOperand): Promise<InferenceSession> {
  const cachedSession = productSessions.get(transposed);
  if (cachedSession) return cachedSession;
  const attributes = {
    transA: Number(transposed === 'left'),
    transB: Number(transposed === 'right'),
  };
  const session = await createSession({
    nodes: [createNode('Gemm', ['left', 'right'], 'product', attributes)],
    constants: [],
    inputShapes: { left: ['leftRows', 'leftColumns'], right: ['rightRows', 'rightColumns'] },
    outputNames: ['product'],
  });
  productSessions.set(transposed, session);
  return session;
}

/** Returns `left × right`, after transposing the operand that `transposed` names. */
export async function multiplyMatrices(
  left: Matrix,
  right: Matrix,
  transposed: TransposedOperand = 'none',
): Promise<Matrix> {
  const session = await getProductSession(transposed);
  const { product } = await session.run({
    left: new Tensor(left.values, [left.rowCount, left.columnCount]),
    right: new Tensor(right.values, [right.rowCount, right.columnCount]),
  });
  return {
    values: product?.data as Float32Array,
    rowCount: transposed === 'left' ? left.columnCount : left.rowCount,
    columnCount: transposed === 'right' ? right.rowCount : right.columnCount,
  };
}

export function stackRows(rows: Float32Array[]): Matrix {
  const columnCount = rows[0]?.length ?? 0;
  const values = new Float32Array(rows.length * columnCount);
  rows.forEach((row, index) => values.set(row, index * columnCount));
  return { values, rowCount: rows.length, columnCount };
}

/** Returns a view of the row, not a copy. */
export function getRow({ values, columnCount }: Matrix, index: number): Float32Array {
  return values.subarray(index * columnCount, (index + 1) * columnCount);
}

/** Adds `factor * vector` to `target` in place. */
export function addScaledVector(target: Float32Array, vector: Float32Array, factor: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) + factor * (vector[index] ?? 0);
  }
}

export function computeMeanVector(vectors: Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) addScaledVector(mean, vector, 1 / vectors.length);
  return mean;
}

export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let dotProduct = 0;
  for (let index = 0; index < first.length; index++) {
    dotProduct += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return dotProduct;
}
