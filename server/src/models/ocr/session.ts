import { InferenceSession, Tensor } from 'onnxruntime-node';

/** Runs a model of one image input (planar, one image) and one output. */
export type ImageModel = (planes: Float32Array, width: number, height: number) => Promise<Tensor>;

export async function openImageModel(path: string, threads: number): Promise<ImageModel> {
  const session = await InferenceSession.create(path, {
    intraOpNumThreads: threads,
    // Every input has another size, so an arena would only hold on to the largest.
    enableCpuMemArena: false,
    enableMemPattern: false,
    logSeverityLevel: 3,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return async (planes, width, height) => {
    const input = new Tensor('float32', planes, [1, 3, height, width]);
    const outputs = await session.run({ [session.inputNames[0]!]: input });
    return outputs[session.outputNames[0]!]!;
  };
}
