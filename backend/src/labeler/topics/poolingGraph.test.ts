import './onnxTestSetup';

import { Tensor } from 'onnxruntime-node';

import { createSession, type OnnxGraph } from './onnxGraph';
import { addFeaturePooling } from './poolingGraph';

const EMPTY_NETWORK: OnnxGraph = {
  nodes: [],
  constants: [],
  inputShapes: { coarseLayer: [1, 2, 1, 1], fineLayer: [1, 2, 2, 2] },
  outputNames: [],
};

async function poolLayers(coarseValues: number[], fineValues: number[]): Promise<number[]> {
  const session = await createSession(
    addFeaturePooling(EMPTY_NETWORK, {
      meanLayerNames: ['coarseLayer'],
      covarianceLayerName: 'fineLayer',
      covarianceChannelCount: 2,
    }),
  );
  const { features } = await session.run({
    coarseLayer: new Tensor('float32', coarseValues, [1, 2, 1, 1]),
    fineLayer: new Tensor('float32', fineValues, [1, 2, 2, 2]),
    poolingWeights: new Tensor('float32', [0.25, 0.25, 0.25, 0.25], [1, 1, 2, 2]),
  });
  return [...(features?.data as Float32Array)];
}

describe('addFeaturePooling', () => {
  // The covariance of these two channels is [[5, 4], [4, 5]], the square of [[2, 1], [1, 2]].
  const fineValues = [3, 1, -1, -3, 3, -1, 1, -3];

  it('starts with the square roots of the channel means', async () => {
    const features = await poolLayers([4, 9], fineValues);

    expect(features.slice(0, 2)).toEqual([expect.closeTo(2), expect.closeTo(3)]);
  });

  it('ends with the upper triangle of the square root of the normalized covariance', async () => {
    const trace = 10;

    const features = await poolLayers([4, 9], fineValues);

    expect(features.slice(2)).toEqual(
      [2, 1, 2].map(value => expect.closeTo(value / Math.sqrt(trace), 3)),
    );
  });
});
