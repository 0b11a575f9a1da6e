import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { Tensor } from 'onnxruntime-node';
import { TEXT_WEIGHTS, TOKENIZER } from './files.ts';
import { TransformerGraph } from './transformer.ts';
import { encoderSizes, linearSizes, normSizes, openWeights, WIDTH } from './weights.ts';

const LENGTH = 64;
const VOCABULARY = 256_000;
const PAD = 0;
const TOKENS = 'embeddings.token_embedding.weight';
const POSITIONS = 'embeddings.position_embedding.weight';

/** Gives a function from a sentence to its unit embedding. Only the `embed` command uses it. */
export async function loadTextTower(modelFolder: string, threads: number) {
  const weights = openWeights(join(modelFolder, TEXT_WEIGHTS.saveAs), {
    [TOKENS]: VOCABULARY * WIDTH,
    [POSITIONS]: LENGTH * WIDTH,
    ...encoderSizes(),
    ...normSizes('final_layer_norm'),
    ...linearSizes('head', WIDTH, WIDTH),
  });
  const tokenizer = new Tokenizer(JSON.parse(readFileSync(join(modelFolder, TOKENIZER.saveAs), 'utf8')), {});

  const graph = new TransformerGraph(weights, 'int8');
  const x = graph.op('Add', [
    graph.input('tokens'),
    graph.constant(weights.read(POSITIONS), [LENGTH, WIDTH]),
  ]);
  const last = graph.op('Gather', [graph.encoder(x), graph.integers(LENGTH - 1)], { axis: 1n });
  graph.output('embedding', graph.unit(graph.linear(graph.norm(last, 'final_layer_norm'), 'head')));
  const session = await graph.start(threads);

  return async (sentence: string) => {
    const { ids } = tokenizer.encode(sentence.toLowerCase());
    if (ids.length > LENGTH) throw new Error(`"${sentence}" is longer than ${LENGTH} tokens.`);
    const tokens = new Float32Array(LENGTH * WIDTH);
    for (let i = 0; i < LENGTH; i++)
      tokens.set(weights.read(TOKENS, (ids[i] ?? PAD) * WIDTH, WIDTH), i * WIDTH);
    const { embedding } = await session.run({ tokens: new Tensor(tokens, [1, LENGTH, WIDTH]) });
    return embedding!.data as Float32Array;
  };
}
