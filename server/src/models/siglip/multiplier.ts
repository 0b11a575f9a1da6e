import { Tensor } from 'onnxruntime-node';
import { OnnxGraph } from './onnx-graph.ts';

/** Every row of `a` against every row of `b`: one row of products for each row of `a`. */
export type Multiply = (a: Float32Array, b: Float32Array, width: number) => Promise<Float32Array>;

/** The runtime multiplies matrices some thirty times faster than a JavaScript loop. */
export async function createMultiplier(threads: number): Promise<Multiply> {
  const graph = new OnnxGraph();
  graph.output('products', graph.op('FusedMatMul', [graph.input('a'), graph.input('b')], { transB: 1n }));
  const session = await graph.start(threads);
  return async (a, b, width) => {
    const matrix = (data: Float32Array) => new Tensor(data, [data.length / width, width]);
    const { products } = await session.run({ a: matrix(a), b: matrix(b) });
    return products!.data as Float32Array;
  };
}
