import { Tensor, type InferenceSession } from 'onnxruntime-node';

import { createNode, createSession } from '../../../backend/src/labeler/topics/onnxGraph';

/** Fixed, because the partitioning of a product can change its rounding. */
const THREAD_COUNT = 2;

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
  const session = await createSession(
    {
      nodes: [createNode('Gemm', ['left', 'right'], 'product', attributes)],
      constants: [],
      inputShapes: { left: ['leftRows', 'leftColumns'], right: ['rightRows', 'rightColumns'] },
      outputNames: ['product'],
    },
    THREAD_COUNT,
  );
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

export function createMatrix(rowCount: number, columnCount: number): Matrix {
  return { values: new Float32Array(rowCount * columnCount), rowCount, columnCount };
}

export function setRow(matrix: Matrix, rowIndex: number, row: Float32Array): void {
  matrix.values.set(row, rowIndex * matrix.columnCount);
}

export function stackRows(rows: Float32Array[]): Matrix {
  const matrix = createMatrix(rows.length, rows[0]?.length ?? 0);
  rows.forEach((row, rowIndex) => setRow(matrix, rowIndex, row));
  return matrix;
}

/** Returns views of the rows, not copies. */
export function splitRows({ values, rowCount, columnCount }: Matrix): Float32Array[] {
  return Array.from({ length: rowCount }, (_, index) =>
    values.subarray(index * columnCount, (index + 1) * columnCount),
  );
}
