import type { onnx } from 'onnx-proto';
import { z } from 'zod';

import { readNsfwModel, type WeightTensor } from './nsfwModel';
import { createConstant, createNode, type OnnxGraph } from './onnxGraph';

const graphNodeSchema = z.object({
  name: z.string(),
  op: z.string(),
  input: z.array(z.string()).default([]),
  attr: z.unknown(),
});
const topologySchema = z.object({ node: z.array(graphNodeSchema) });
const convolutionAttributesSchema = z.object({
  strides: z.object({ list: z.object({ i: z.array(z.coerce.number()) }) }),
  fused_ops: z.object({ list: z.object({ s: z.array(z.base64().transform(text => atob(text))) }) }),
});

type GraphNode = z.infer<typeof graphNodeSchema>;

function convertConvolution(node: GraphNode, weights: WeightTensor[]): onnx.INodeProto[] {
  const [inputName, kernelName, biasName] = node.input;
  const channelCount = weights.find(weight => weight.name === kernelName)?.shape[2];
  if (!inputName || !kernelName || !biasName || !channelCount) {
    throw new Error(`Convolution "${node.name}" lacks an input, a kernel or a bias.`);
  }
  const attributes = convolutionAttributesSchema.parse(node.attr);
  const isDepthwise = node.op === 'FusedDepthwiseConv2dNative';
  const transposedKernelName = `${node.name}:kernel`;
  const linearOutputName = `${node.name}:linear`;
  return [
    // Kernel axes are [height, width, input, output] in TensorFlow, and
    // [output, input per group, height, width] in ONNX.
    createNode('Transpose', [kernelName], transposedKernelName, {
      perm: isDepthwise ? [2, 3, 0, 1] : [3, 2, 0, 1],
    }),
    createNode('Conv', [inputName, transposedKernelName, biasName], linearOutputName, {
      auto_pad: 'SAME_UPPER',
      group: isDepthwise ? channelCount : 1,
      strides: attributes.strides.list.i.slice(1, 3),
    }),
    attributes.fused_ops.list.s.includes('Relu6')
      ? createNode('Clip', [linearOutputName, 'relu6Minimum', 'relu6Maximum'], node.name)
      : createNode('Identity', [linearOutputName], node.name),
  ];
}

function convertNode(node: GraphNode, weights: WeightTensor[]): onnx.INodeProto[] {
  switch (node.op) {
    case 'Const':
    case 'Placeholder':
      return [];
    case '_FusedConv2D':
    case 'FusedDepthwiseConv2dNative':
      return convertConvolution(node, weights);
    case 'Mul':
    case 'Sub':
    case 'Softmax':
      return [createNode(node.op, node.input, node.name)];
    case 'AddV2':
      return [createNode('Add', node.input, node.name)];
    case 'AvgPool':
      return [createNode('GlobalAveragePool', node.input, node.name)];
    case 'Squeeze':
      return [createNode('Flatten', node.input, node.name)];
    case '_FusedMatMul':
      return [createNode('Gemm', node.input, node.name)];
    case 'Identity':
      return [createNode('Identity', node.input, 'nsfwProbabilities')];
    default:
      throw new Error(`Node "${node.name}" has the unsupported operator "${node.op}".`);
  }
}

/**
 * Translates the MobileNetV2 1.4 of `nsfwjs` from a TensorFlow.js graph to ONNX.
 * `input` holds RGB planes with values from 0 to 1.
 */
export async function buildMobileNetGraph(): Promise<OnnxGraph> {
  // import() selects the package's ES module build. Its CommonJS build takes 9 s to load,
  // because it defines a property for each character of the base64 shards.
  const { MobileNetV2MidModel } = await import('nsfwjs/models/mobilenet_v2_mid');
  const { topology, weights } = await readNsfwModel(MobileNetV2MidModel);
  return {
    nodes: topologySchema.parse(topology).node.flatMap(node => convertNode(node, weights)),
    constants: [
      ...weights.map(({ name, shape, values }) => createConstant(name, shape, values)),
      createConstant('relu6Minimum', [], Float32Array.of(0)),
      createConstant('relu6Maximum', [], Float32Array.of(6)),
    ],
    inputShapes: { input: [1, 3, 'height', 'width'] },
    outputNames: ['nsfwProbabilities'],
  };
}

/** Returns the full name of the output of `layerPath`, such as "expanded_conv_12/add". */
export function findLayerName(network: OnnxGraph, layerPath: string): string {
  const outputNames = network.nodes.flatMap(node => node.output ?? []);
  const layerName = outputNames.find(name => name.endsWith(`/MobilenetV2/${layerPath}`));
  if (!layerName) throw new Error(`The network has no layer "${layerPath}".`);
  return layerName;
}
