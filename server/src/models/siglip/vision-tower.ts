import { join } from 'node:path';
import { Tensor } from 'onnxruntime-node';
import { VISION_WEIGHTS } from './files.ts';
import { type Precision, TransformerGraph } from './transformer.ts';
import {
  encoderSizes,
  HEADS,
  linearSizes,
  mlpSizes,
  normSizes,
  openWeights,
  type Weights,
  WIDTH,
} from './weights.ts';

export const IMAGE_SIZE = 224;
const PATCH_SIZE = 16;
export const GRID = IMAGE_SIZE / PATCH_SIZE;
export const PATCHES = GRID * GRID;
const HEAD_WIDTH = WIDTH / HEADS;
const POSITIONS = 'embeddings.position_embedding.weight';

const SIZES = {
  ...linearSizes('embeddings.patch_embedding', WIDTH, 3 * PATCH_SIZE * PATCH_SIZE),
  [POSITIONS]: PATCHES * WIDTH,
  ...encoderSizes(),
  ...normSizes('post_layernorm'),
  'head.probe': WIDTH,
  'head.attention.in_proj_weight': 3 * WIDTH * WIDTH,
  'head.attention.in_proj_bias': 3 * WIDTH,
  ...linearSizes('head.attention.out_proj', WIDTH, WIDTH),
  ...normSizes('head.layernorm'),
  ...mlpSizes('head.mlp'),
};

function encoderGraph(weights: Weights, precision: Precision) {
  const graph = new TransformerGraph(weights, precision);
  const kernel = graph.constant(weights.read('embeddings.patch_embedding.weight'), [
    WIDTH,
    3,
    PATCH_SIZE,
    PATCH_SIZE,
  ]);
  const bias = graph.constant(weights.read('embeddings.patch_embedding.bias'));
  const stride = BigInt(PATCH_SIZE);
  const map = graph.op('Conv', [graph.input('pixels'), kernel, bias], { strides: [stride, stride] });
  const flat = graph.op('Reshape', [map, graph.integers(1, WIDTH, PATCHES)]);
  const patches = graph.op('Transpose', [flat], { perm: [0n, 2n, 1n] });
  const x = graph.op('Add', [patches, graph.constant(weights.read(POSITIONS), [PATCHES, WIDTH])]);
  graph.output('tokens', graph.norm(graph.encoder(x), 'post_layernorm'));
  return graph;
}

/** The model's pooling head, once for each region: a region's weights scale the attention to its patches. */
function poolingGraph(weights: Weights) {
  const graph = new TransformerGraph(weights);
  const [queryWeight, keyWeight, valueWeight] = [0, 1, 2].map((part) =>
    weights.read('head.attention.in_proj_weight', part * WIDTH * WIDTH, WIDTH * WIDTH),
  );
  const biasOf = (part: number) => weights.read('head.attention.in_proj_bias', part * WIDTH, WIDTH);
  const byHead = (weight: Float32Array) => graph.constant(weight, [HEADS, HEAD_WIDTH, WIDTH]);
  const tokens = graph.input('tokens');
  const query = graph.op('Reshape', [
    graph.affine(graph.constant(weights.read('head.probe'), [1, WIDTH]), queryWeight!, biasOf(0)),
    graph.integers(HEADS, 1, HEAD_WIDTH),
  ]);
  // No token is projected: the keys' weights fold into the one fixed query, and the values' apply after the sum.
  const logits = graph.op('FusedMatMul', [graph.op('MatMul', [query, byHead(keyWeight!)]), tokens], {
    alpha: HEAD_WIDTH ** -0.5,
    transB: 1n,
  });
  const attention = graph.op('Softmax', [
    graph.op('Add', [logits, graph.op('Log', [graph.input('regions')])]),
  ]);
  const heads = graph.op('Add', [
    graph.op('FusedMatMul', [graph.op('MatMul', [attention, tokens]), byHead(valueWeight!)], { transB: 1n }),
    graph.constant(biasOf(2), [HEADS, 1, HEAD_WIDTH]),
  ]);
  const joined = graph.op('Reshape', [
    graph.op('Transpose', [heads], { perm: [1n, 0n, 2n] }),
    graph.integers(-1, WIDTH),
  ]);
  const x = graph.linear(joined, 'head.attention.out_proj');
  graph.output(
    'embeddings',
    graph.unit(graph.op('Add', [x, graph.mlp(graph.norm(x, 'head.layernorm'), 'head.mlp')])),
  );
  return graph;
}

function toPlanes(rgb: Uint8Array) {
  const area = IMAGE_SIZE * IMAGE_SIZE;
  const planes = new Float32Array(3 * area);
  for (let i = 0; i < planes.length; i++) planes[(i % 3) * area + Math.floor(i / 3)] = rgb[i]! / 127.5 - 1;
  return new Tensor(planes, [1, 3, IMAGE_SIZE, IMAGE_SIZE]);
}

export type VisionTower = Awaited<ReturnType<typeof loadVisionTower>>;

export async function loadVisionTower(modelFolder: string, threads: number, precision: Precision = 'int8') {
  const weights = openWeights(join(modelFolder, VISION_WEIGHTS.saveAs), SIZES);
  const encoder = await encoderGraph(weights, precision).start(threads);
  const pooling = await poolingGraph(weights).start(threads);
  return {
    /** From IMAGE_SIZE squared RGB pixels to one token for each patch. */
    async encode(rgb: Uint8Array) {
      const { tokens } = await encoder.run({ pixels: toPlanes(rgb) });
      return tokens!.data as Float32Array;
    },
    /** One unit embedding for each region, which is a row of PATCHES weights. */
    async pool(tokens: Float32Array, regions: Float32Array) {
      const { embeddings } = await pooling.run({
        tokens: new Tensor(tokens, [PATCHES, WIDTH]),
        regions: new Tensor(regions, [regions.length / PATCHES, PATCHES]),
      });
      return embeddings!.data as Float32Array;
    },
  };
}
