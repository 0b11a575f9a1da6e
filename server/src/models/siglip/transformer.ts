import { OnnxGraph } from './onnx-graph.ts';
import { HEADS, HIDDEN, LAYERS, layerName, type Weights, WIDTH } from './weights.ts';

/** Half of int8's range: without VNNI, x86 sums pairs of products in 16 bits, which the full range overflows. */
const WEIGHT_RANGE = 63;

const ROWS_AT_ONCE = 16;

/** Turns rows of outputs into int8 columns, each with its own scale. Reading a little at a time leaves little garbage. */
function quantize(weights: Weights, name: string, outputs: number, scratch: Int8Array) {
  const inputs = weights.sizeOf(name) / outputs;
  const values = scratch.subarray(0, inputs * outputs);
  const scales = new Float32Array(outputs);
  const rows = new Float32Array(ROWS_AT_ONCE * inputs);
  for (let output = 0; output < outputs; output++) {
    const start = (output % ROWS_AT_ONCE) * inputs;
    if (start === 0) weights.readInto(rows, name, output * inputs);
    let peak = Number.EPSILON;
    for (let i = 0; i < inputs; i++) peak = Math.max(peak, Math.abs(rows[start + i]!));
    scales[output] = peak / WEIGHT_RANGE;
    const factor = WEIGHT_RANGE / peak;
    for (let i = 0; i < inputs; i++)
      values[i * outputs + output] = Math.floor(rows[start + i]! * factor + 0.5);
  }
  return { values, scales, inputs };
}

export type Precision = 'int8' | 'fp32';

/** The layers that both towers share. */
export class TransformerGraph extends OnnxGraph {
  #weights: Weights;
  #precision: Precision;
  #scratch = new Int8Array(WIDTH * HIDDEN);

  constructor(weights: Weights, precision: Precision = 'fp32') {
    super();
    this.#weights = weights;
    this.#precision = precision;
  }

  affine(x: string, weight: Float32Array, bias: Float32Array) {
    const matrix = this.constant(weight, [bias.length, weight.length / bias.length]);
    return this.op('Add', [this.op('FusedMatMul', [x, matrix], { transB: 1n }), this.constant(bias)]);
  }

  linear(x: string, name: string) {
    const bias = this.#weights.read(`${name}.bias`);
    if (this.#precision === 'fp32') return this.affine(x, this.#weights.read(`${name}.weight`), bias);
    const { values, scales, inputs } = quantize(this.#weights, `${name}.weight`, bias.length, this.#scratch);
    const matrix = this.constant(values, [inputs, bias.length]);
    // The runtime gives all tokens one scale, and a few huge tokens would flatten the rest: level them first.
    const peaks = this.op('ReduceMax', [this.op('Abs', [x]), this.integers(-1)]);
    const product = this.op('DynamicQuantizeMatMul', [
      this.op('Div', [x, peaks]),
      matrix,
      this.constant(scales),
    ]);
    return this.op('Add', [this.op('Mul', [product, peaks]), this.constant(bias)]);
  }

  norm(x: string, name: string) {
    const [scale, bias] = ['weight', 'bias'].map((part) =>
      this.constant(this.#weights.read(`${name}.${part}`)),
    );
    return this.op('LayerNormalization', [x, scale!, bias!], { epsilon: 1e-6 });
  }

  mlp(x: string, name: string) {
    return this.linear(this.op('FastGelu', [this.linear(x, `${name}.fc1`)]), `${name}.fc2`);
  }

  unit(x: string) {
    return this.op('LpNormalization', [x]);
  }

  encoder(input: string) {
    let x = input;
    for (let index = 0; index < LAYERS; index++) {
      const layer = layerName(index);
      x = this.op('Add', [x, this.#attention(this.norm(x, `${layer}.layer_norm1`), `${layer}.self_attn`)]);
      x = this.op('Add', [x, this.mlp(this.norm(x, `${layer}.layer_norm2`), `${layer}.mlp`)]);
    }
    return x;
  }

  #attention(x: string, name: string) {
    const inputs = ['q', 'k', 'v'].map((part) => this.linear(x, `${name}.${part}_proj`));
    return this.linear(
      this.op('MultiHeadAttention', inputs, { num_heads: BigInt(HEADS) }),
      `${name}.out_proj`,
    );
  }
}
