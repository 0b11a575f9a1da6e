import {
  type Candidate,
  candidateSchema,
  type RecognitionResult,
  recognitionResultSchema,
  type RecognizedItem,
  recognizedItemSchema,
} from '@tracker/core/recognition/contract';

const isValidCandidate = (candidate: Candidate) => candidateSchema.safeParse(candidate).success;

function validItem(item: RecognizedItem) {
  const alternatives = item.alternatives.filter(isValidCandidate);
  const { data } = recognizedItemSchema.safeParse({ ...item, alternatives });
  return data ? [data] : [];
}

/** One odd value costs its own item or alternative, not the reply. Throws when nothing usable is left. */
export function validReply(result: RecognitionResult): RecognitionResult {
  const items = result.items.flatMap(validItem);
  if (result.kind === 'food' && items.length === 0) throw new Error('The recogniser gave no valid item.');
  return recognitionResultSchema.parse({ ...result, items });
}
