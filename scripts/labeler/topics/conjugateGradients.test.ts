import { solveLinearSystems, type LinearOperator } from './conjugateGradients';

const applyMatrix: LinearOperator = async vectors =>
  vectors.map(([x = 0, y = 0]) => Float32Array.of(4 * x + y, x + 3 * y));

describe('solveLinearSystems', () => {
  it('solves each system of two unknowns in two iterations', async () => {
    const targets = [Float32Array.of(6, 7), Float32Array.of(3, -2)];

    const solutions = await solveLinearSystems(applyMatrix, targets, 2);

    expect(solutions.map(solution => [...solution])).toEqual([
      [expect.closeTo(1), expect.closeTo(2)],
      [expect.closeTo(1), expect.closeTo(-1)],
    ]);
  });

  it('returns the zero vector for a zero target', async () => {
    const solutions = await solveLinearSystems(applyMatrix, [Float32Array.of(0, 0)], 2);

    expect(solutions).toEqual([Float32Array.of(0, 0)]);
  });
});
