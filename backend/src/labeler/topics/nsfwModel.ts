import type { ModelDefinition } from 'nsfwjs/core';

export interface WeightTensor {
  name: string;
  shape: number[];
  values: Float32Array;
}

/** A TensorFlow.js model as the `nsfwjs` package ships it. */
export interface NsfwModel {
  topology: unknown;
  weights: WeightTensor[];
}

/** Decodes the base64 shards of `definition`, which hold consecutive uint8-quantized tensors. */
export async function readNsfwModel(definition: ModelDefinition): Promise<NsfwModel> {
  const { modelTopology, weightsManifest } = (await definition.modelJson()).default;
  const shards = await Promise.all(definition.weightBundles.map(loadShard => loadShard()));
  const bytes = Buffer.concat(shards.map(shard => Buffer.from(shard.default, 'base64')));

  const weights: WeightTensor[] = [];
  let offset = 0;
  for (const { name, shape, quantization } of weightsManifest.flatMap(group => group.weights)) {
    const { dtype, scale, min } = quantization ?? {};
    if (dtype !== 'uint8' || scale === undefined || min === undefined) {
      throw new Error(`Tensor "${name}" of ${definition.name} is not quantized to uint8.`);
    }
    const length = shape.reduce((product, size) => product * size, 1);
    const quantizedValues = new Float32Array(bytes.subarray(offset, offset + length));
    weights.push({ name, shape, values: quantizedValues.map(value => value * scale + min) });
    offset += length;
  }
  return { topology: modelTopology, weights };
}
