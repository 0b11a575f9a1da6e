import { BinaryWriter, WireType } from '@bufbuild/protobuf/wire';
import { InferenceSession } from 'onnxruntime-node';

type TensorData = Float32Array | Int8Array | Uint8Array | BigInt64Array;
/** A bigint is written as an integer attribute and a number as a float. */
type Attributes = Record<string, number | bigint | bigint[]>;

const IR_VERSION = 9;
const OPSET = 20;
const CONTRIB_DOMAIN = 'com.microsoft';
const CONTRIB_OPS = new Set(['DynamicQuantizeMatMul', 'FastGelu', 'FusedMatMul', 'MultiHeadAttention']);
const FLOAT = 1;
const SMALL_BYTES = 1024;
const MAX_WEIGHT_BYTES = 2 ** 29;
const WEIGHTS_FILE = 'weights';

// The numbers below are the field numbers of onnx.proto.
const encode = (...fields: Uint8Array[][]) => fields.flat();
const int = (field: number, value: number | bigint) => [
  new BinaryWriter().tag(field, WireType.Varint).int64(BigInt(value)).finish(),
];
const float = (field: number, value: number) => [
  new BinaryWriter().tag(field, WireType.Bit32).float(value).finish(),
];
const text = (field: number, value: string) => nested(field, [Buffer.from(value)]);

function nested(field: number, chunks: Uint8Array[]): Uint8Array[] {
  const length = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  return [new BinaryWriter().tag(field, WireType.LengthDelimited).uint32(length).finish(), ...chunks];
}

function attribute(name: string, value: Attributes[string]) {
  if (typeof value === 'number') return encode(text(1, name), float(2, value), int(20, 1));
  if (typeof value === 'bigint') return encode(text(1, name), int(3, value), int(20, 2));
  return encode(text(1, name), ...value.map((each) => int(8, each)), int(20, 7));
}

function elementType(data: TensorData) {
  if (data instanceof Float32Array) return FLOAT;
  if (data instanceof Uint8Array) return 2;
  return data instanceof Int8Array ? 3 : 7;
}

const floatValue = (name: string) => encode(text(1, name), nested(2, nested(1, int(1, FLOAT))));

/** Writes an ONNX model in memory. Methods return the name of the value that they make. */
export class OnnxGraph {
  #chunks: Uint8Array[] = [];
  #values = 0;
  /** Weights inside the model would be copied twice more, and the allocator would keep that memory. */
  #weights = new ArrayBuffer(0, { maxByteLength: MAX_WEIGHT_BYTES });

  input(name: string) {
    this.#chunks.push(...nested(11, floatValue(name)));
    return name;
  }

  output(name: string, value: string) {
    this.#node('Identity', [value], name, {});
    this.#chunks.push(...nested(12, floatValue(name)));
  }

  constant(data: TensorData, shape: number[] = [data.length]) {
    const name = `v${this.#values++}`;
    const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    const content = bytes.length < SMALL_BYTES ? nested(9, [bytes]) : this.#store(bytes);
    const dims = shape.map((size) => int(1, size));
    this.#chunks.push(...nested(5, encode(...dims, int(2, elementType(data)), text(8, name), content)));
    return name;
  }

  integers(...values: number[]) {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  op(type: string, inputs: string[], attributes: Attributes = {}) {
    const name = `v${this.#values++}`;
    this.#node(type, inputs, name, attributes);
    return name;
  }

  /** Hands the graph to the runtime and lets go of the weights. */
  async start(threads: number) {
    const graph = nested(7, encode(text(2, 'graph'), this.#chunks.splice(0)));
    const opsets = [int(2, OPSET), encode(text(1, CONTRIB_DOMAIN), int(2, 1))].map((opset) =>
      nested(8, opset),
    );
    const session = await InferenceSession.create(
      Buffer.concat(encode(int(1, IR_VERSION), ...opsets, graph)),
      {
        externalData: this.#weights.byteLength
          ? [{ path: WEIGHTS_FILE, data: new Uint8Array(this.#weights) }]
          : [],
        intraOpNumThreads: threads,
        interOpNumThreads: 1,
        logSeverityLevel: 3,
        // Spinning threads would take the cores from the other workers and from decoding.
        extra: { session: { intra_op: { allow_spinning: '0' } } },
      },
    );
    this.#weights.resize(0);
    return session;
  }

  #store(bytes: Uint8Array) {
    const offset = this.#weights.byteLength;
    this.#weights.resize(offset + bytes.length);
    new Uint8Array(this.#weights).set(bytes, offset);
    const entries = Object.entries({ location: WEIGHTS_FILE, offset, length: bytes.length });
    return encode(
      ...entries.map(([key, value]) => nested(13, encode(text(1, key), text(2, `${value}`)))),
      int(14, 1),
    );
  }

  #node(type: string, inputs: string[], output: string, attributes: Attributes) {
    const node = encode(
      ...inputs.map((input) => text(1, input)),
      text(2, output),
      text(4, type),
      ...Object.entries(attributes).map(([name, value]) => nested(5, attribute(name, value))),
      text(7, CONTRIB_OPS.has(type) ? CONTRIB_DOMAIN : ''),
    );
    this.#chunks.push(...nested(1, node));
  }
}
