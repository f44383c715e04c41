import { onnx } from 'onnx-proto';

import { createConstant, createNode, type OnnxGraph } from './onnxGraph';

const SQUARE_ROOT_ITERATION_COUNT = 10;

export interface PooledLayers {
  /** Non-negative activations at stride 32. */
  meanLayerNames: string[];
  /** A linear bottleneck at stride 16. */
  covarianceLayerName: string;
  covarianceChannelCount: number;
}

/** Computes `meanFeatures`, the square root of each channel's weighted mean. */
function createMeanNodes(layerNames: string[]): onnx.INodeProto[] {
  return [
    createNode('Concat', layerNames, 'coarseMaps', { axis: 1 }),
    createNode('Flatten', ['coarseMaps'], 'coarseMatrix', { axis: 2 }),
    // With p = 1, LpPool sums each 2 × 2 block.
    createNode('LpPool', ['poolingWeights'], 'coarseWeightMap', {
      p: 1,
      kernel_shape: [2, 2],
      strides: [2, 2],
    }),
    createNode('Flatten', ['coarseWeightMap'], 'coarseWeights'),
    createNode('Gemm', ['coarseWeights', 'coarseMatrix'], 'coarseMeans', { transB: 1 }),
    createNode('Sqrt', ['coarseMeans'], 'meanFeatures'),
  ];
}

/** Computes `covariance`, the weighted covariance of the channels, scaled to a trace of 1. */
function createCovarianceNodes(layerName: string): onnx.INodeProto[] {
  return [
    createNode('Flatten', [layerName], 'fineMatrix', { axis: 2 }),
    createNode('Flatten', ['poolingWeights'], 'fineWeights'),
    createNode('Gemm', ['fineMatrix', 'fineWeights'], 'fineMeans', { transB: 1 }),
    createNode('Sub', ['fineMatrix', 'fineMeans'], 'deviations'),
    createNode('Mul', ['deviations', 'fineWeights'], 'weightedDeviations'),
    createNode('Gemm', ['weightedDeviations', 'deviations'], 'rawCovariance', { transB: 1 }),
    createNode('Mul', ['rawCovariance', 'identityMatrix'], 'variances'),
    createNode('ReduceSum', ['variances'], 'trace'),
    createNode('Div', ['rawCovariance', 'trace'], 'covariance'),
  ];
}

/**
 * Computes `covarianceRoot`, the matrix square root of `covariance`, by Newton–Schulz iteration:
 * step = (3I − inverse · root) / 2, root ← root · step, inverse ← step · inverse.
 */
function createSquareRootNodes(): onnx.INodeProto[] {
  const nodes = [
    createNode('Identity', ['covariance'], 'root0'),
    createNode('Identity', ['identityMatrix'], 'inverse0'),
    createNode('Mul', ['identityMatrix', 'three'], 'tripleIdentity'),
  ];
  for (let index = 0; index < SQUARE_ROOT_ITERATION_COUNT; index++) {
    nodes.push(
      createNode('MatMul', [`inverse${index}`, `root${index}`], `product${index}`),
      createNode('Sub', ['tripleIdentity', `product${index}`], `difference${index}`),
      createNode('Mul', [`difference${index}`, 'half'], `step${index}`),
      createNode('MatMul', [`root${index}`, `step${index}`], `root${index + 1}`),
      createNode('MatMul', [`step${index}`, `inverse${index}`], `inverse${index + 1}`),
    );
  }
  nodes.push(createNode('Identity', [`root${SQUARE_ROOT_ITERATION_COUNT}`], 'covarianceRoot'));
  return nodes;
}

function createPoolingConstants(channelCount: number): onnx.ITensorProto[] {
  const identityMatrix = new Float32Array(channelCount * channelCount);
  const triangleIndices: number[] = [];
  for (let row = 0; row < channelCount; row++) {
    identityMatrix[row * channelCount + row] = 1;
    for (let column = row; column < channelCount; column++) {
      triangleIndices.push(row * channelCount + column);
    }
  }
  return [
    createConstant('identityMatrix', [channelCount, channelCount], identityMatrix),
    createConstant('three', [], Float32Array.of(3)),
    createConstant('half', [], Float32Array.of(0.5)),
    {
      name: 'upperTriangleIndices',
      dims: [triangleIndices.length],
      dataType: onnx.TensorProto.DataType.INT32,
      int32Data: triangleIndices,
    },
  ];
}

/**
 * Adds the output `features` to `network`: channel means of some layers, followed by the upper
 * triangle of the square root of one layer's channel covariance. The added input `poolingWeights`
 * holds a weight for each position at stride 16, and must sum to 1.
 */
export function addFeaturePooling(network: OnnxGraph, layers: PooledLayers): OnnxGraph {
  return {
    nodes: [
      ...network.nodes,
      ...createMeanNodes(layers.meanLayerNames),
      ...createCovarianceNodes(layers.covarianceLayerName),
      ...createSquareRootNodes(),
      createNode('Flatten', ['covarianceRoot'], 'rootValues', { axis: 0 }),
      createNode('Gather', ['rootValues', 'upperTriangleIndices'], 'covarianceFeatures', {
        axis: 1,
      }),
      createNode('Concat', ['meanFeatures', 'covarianceFeatures'], 'features', { axis: 1 }),
    ],
    constants: [...network.constants, ...createPoolingConstants(layers.covarianceChannelCount)],
    inputShapes: { ...network.inputShapes, poolingWeights: [1, 1, 'rowCount', 'columnCount'] },
    outputNames: [...network.outputNames, 'features'],
  };
}
