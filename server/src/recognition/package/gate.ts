import { LOGIT_SCALE } from '../plate/odds.ts';
import { textEmbedding } from '../plate/text-bank.ts';
import { addVectors, dot, unit, type Vector } from '../plate/vectors.ts';
import {
  BARCODE_PROMPTS,
  FRONT_PROMPTS,
  INEDIBLE_PACKAGE_PROMPTS,
  LABEL_PROMPTS,
  UNPACKAGED_PROMPTS,
} from './prompts.ts';

export interface PackageLook {
  /** The side of the package that the photo most looks like. */
  side: 'label' | 'barcode' | 'front';
  mayShowLabel: boolean;
  mayShowBarcode: boolean;
  mayShowFront: boolean;
  /** By how many logits it looks more like shampoo, medicine or a book than like groceries. */
  inedibleLead: number;
}

export const LOOK_OF_LABEL: PackageLook = {
  side: 'label',
  mayShowLabel: true,
  mayShowBarcode: false,
  mayShowFront: false,
  inedibleLead: 0,
};

// In logits. On photos of meals the first stays under 1.5 and the second under 13.
const PACKAGED_FROM = 2;
const PRINT_FROM = 14;
const CLOSE_SECOND = 2.5;

/** Tells from the embedding that the plate recogniser needs anyway whether a photo shows a package. */
export function createGate() {
  const [label, barcode, front, unpackaged, inedible] = [
    LABEL_PROMPTS,
    BARCODE_PROMPTS,
    FRONT_PROMPTS,
    UNPACKAGED_PROMPTS,
    INEDIBLE_PACKAGE_PROMPTS,
  ].map((prompts) => prompts.map(textEmbedding)) as [Vector[], Vector[], Vector[], Vector[], Vector[]];
  // What the sentences of each group have in common, without the foods that they mention.
  const packaging = addVectors([unit(addVectors(front)), unit(addVectors(unpackaged))], [1, -1]);

  return (embedding: Vector): PackageLook | undefined => {
    const logitOf = (vectors: Vector[]) =>
      LOGIT_SCALE * Math.max(...vectors.map((vector) => dot(vector, embedding)));
    const logits = { label: logitOf(label), barcode: logitOf(barcode), front: logitOf(front) };
    const print = Math.max(logits.label, logits.barcode);
    const isPrint = print >= PRINT_FROM && print > logitOf(unpackaged) + CLOSE_SECOND;
    if (!isPrint && logitOf([packaging]) < PACKAGED_FROM) return undefined;

    const showsBack = print >= PRINT_FROM - 1.5 && print > logits.front;
    const isClose = (logit: number) =>
      logit >= PRINT_FROM - 1.5 && logit > Math.max(print, logits.front) - CLOSE_SECOND;
    return {
      side: !showsBack ? 'front' : logits.label >= logits.barcode ? 'label' : 'barcode',
      mayShowLabel: isClose(logits.label),
      mayShowBarcode: isClose(logits.barcode),
      mayShowFront: !showsBack || logits.front > print - CLOSE_SECOND,
      inedibleLead: logitOf(inedible) - Math.max(logits.front, logits.label),
    };
  };
}
