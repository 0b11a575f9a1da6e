import { closeSync, openSync, readSync } from 'node:fs';

export const WIDTH = 768;
export const HEADS = 12;
export const LAYERS = 12;
export const HIDDEN = 3072;

type Sizes = Record<string, number>;

export const linearSizes = (name: string, outputs: number, inputs: number): Sizes => ({
  [`${name}.weight`]: outputs * inputs,
  [`${name}.bias`]: outputs,
});
export const normSizes = (name: string) => linearSizes(name, WIDTH, 1);
export const mlpSizes = (name: string) => ({
  ...linearSizes(`${name}.fc1`, HIDDEN, WIDTH),
  ...linearSizes(`${name}.fc2`, WIDTH, HIDDEN),
});

export const layerName = (index: number) => `encoder.layers.${index}`;

export function encoderSizes(): Sizes {
  const sizes: Sizes = {};
  for (let index = 0; index < LAYERS; index++) {
    const layer = layerName(index);
    Object.assign(
      sizes,
      normSizes(`${layer}.layer_norm1`),
      normSizes(`${layer}.layer_norm2`),
      mlpSizes(`${layer}.mlp`),
    );
    for (const part of ['q', 'k', 'v', 'out'])
      Object.assign(sizes, linearSizes(`${layer}.self_attn.${part}_proj`, WIDTH, WIDTH));
  }
  return sizes;
}

export type Weights = ReturnType<typeof openWeights>;

/** A tower's file has no header: safetensors stores float32 tensors back to back, sorted by name. */
export function openWeights(path: string, sizes: Sizes) {
  const offsets = new Map<string, number>();
  let end = 0;
  for (const name of Object.keys(sizes).sort()) {
    offsets.set(name, end);
    end += sizes[name]!;
  }
  const sizeOf = (name: string) => sizes[name]!;

  function readInto(values: Float32Array, name: string, start: number) {
    const file = openSync(path, 'r');
    try {
      const read = readSync(file, values, 0, values.byteLength, 4 * (offsets.get(name)! + start));
      if (read < values.byteLength)
        throw new Error(`The model file ${path} is cut off; delete it to fetch it again.`);
      return values;
    } finally {
      closeSync(file);
    }
  }

  /** A whole tensor, or `length` of its floats from `start`. */
  const read = (name: string, start = 0, length = sizeOf(name)) =>
    readInto(new Float32Array(length), name, start);
  return { read, readInto, sizeOf };
}
