import { onnx } from 'onnx-proto';
import { InferenceSession } from 'onnxruntime-node';

const ONNX_IR_VERSION = 8;
const ONNX_OPSET_VERSION = 17;

type AttributeValue = number | number[] | string;

export interface OnnxGraph {
  nodes: onnx.INodeProto[];
  constants: onnx.ITensorProto[];
  /** The shape of each float32 input. A string names a dimension that varies between runs. */
  inputShapes: Record<string, (number | string)[]>;
  outputNames: string[];
}

function createAttribute(name: string, value: AttributeValue): onnx.IAttributeProto {
  const { INT, INTS, STRING } = onnx.AttributeProto.AttributeType;
  if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
  if (typeof value === 'number') return { name, type: INT, i: value };
  return { name, type: INTS, ints: value };
}

/** Numbers in `attributes` must be integers. */
export function createNode(
  operator: string,
  inputNames: string[],
  outputName: string,
  attributes: Record<string, AttributeValue> = {},
): onnx.INodeProto {
  return {
    opType: operator,
    input: inputNames,
    output: [outputName],
    attribute: Object.entries(attributes).map(([name, value]) => createAttribute(name, value)),
  };
}

export function createConstant(
  name: string,
  shape: number[],
  values: Float32Array,
): onnx.ITensorProto {
  return {
    name,
    dims: shape,
    dataType: onnx.TensorProto.DataType.FLOAT,
    rawData: new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
  };
}

export function createSession(graph: OnnxGraph, threadCount = 1): Promise<InferenceSession> {
  const elemType = onnx.TensorProto.DataType.FLOAT;
  const input = Object.entries(graph.inputShapes).map(([name, shape]) => {
    const dim = shape.map(size =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    return { name, type: { tensorType: { elemType, shape: { dim } } } };
  });
  const output = graph.outputNames.map(name => ({ name, type: { tensorType: { elemType } } }));
  const model = onnx.ModelProto.encode({
    irVersion: ONNX_IR_VERSION,
    opsetImport: [{ version: ONNX_OPSET_VERSION }],
    graph: { name: 'graph', node: graph.nodes, initializer: graph.constants, input, output },
  }).finish();
  return InferenceSession.create(model, { intraOpNumThreads: threadCount });
}
