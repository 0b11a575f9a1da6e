import { Tensor } from 'onnxruntime-node';
import { OnnxGraph } from './onnx-graph.ts';

/** Every row of `a` against every row of `b`: one row of products for each row of `a`. */
export type Multiply = (a: Float32Array, b: Float32Array, width: number) => Promise<Float32Array>;

const matrixOf = (data: Float32Array, width: number) => new Tensor(data, [data.length / width, width]);

/** The runtime multiplies matrices some thirty times faster than a JavaScript loop. */
export async function createMultiplier(threads: number): Promise<Multiply> {
  const graph = new OnnxGraph();
  graph.output('products', graph.op('FusedMatMul', [graph.input('a'), graph.input('b')], { transB: 1n }));
  const session = await graph.start(threads);
  return async (a, b, width) => {
    const { products } = await session.run({ a: matrixOf(a, width), b: matrixOf(b, width) });
    return products!.data as Float32Array;
  };
}

/** As `Multiply`, for a `b` that never changes, which the runtime then lays out only once. */
export async function createFixedMultiplier(b: Float32Array, width: number, threads: number) {
  const graph = new OnnxGraph();
  const fixed = graph.constant(b, [b.length / width, width]);
  graph.output('products', graph.op('FusedMatMul', [graph.input('a'), fixed], { transB: 1n }));
  const session = await graph.start(threads);
  return async (a: Float32Array) =>
    (await session.run({ a: matrixOf(a, width) })).products!.data as Float32Array;
}
