import { labelItem } from '@tracker/core/labels/label-item';
import { isNutritionHeading } from '@tracker/core/labels/row-names';
import type { TextLine } from '@tracker/core/labels/text-line';
import type { RecognitionResult } from '@tracker/core/recognition/contract';
import { optionalTextReader } from '../../models/ocr/optional-reader.ts';
import { readPlaces, type TextReader } from '../../models/ocr/text-reader.ts';
import { glanceAtBarcode, readBarcode } from '../barcode/read-barcode.ts';
import { type PackageText, readLabel } from '../label/read-label.ts';
import type { Photo } from '../photo.ts';
import { type BrandedFoods, loadBrandedFoods } from './branded-foods.ts';
import { type EverydayFoods, loadEverydayFoods, type Looks } from './everyday-foods.ts';
import type { PackageLook } from './gate.ts';
import { matchFront } from './match-front.ts';
import { printedWordsOf } from './printed-words.ts';

export type PackageResult = Pick<RecognitionResult, 'kind' | 'name' | 'items' | 'barcode' | 'lacksOcr'>;

interface Clues {
  look: PackageLook;
  looks: Looks;
  hint?: string;
}

const UNNAMED = 'Packaged food';
const NO_FOOD: PackageResult = { kind: 'no-food', name: '', items: [] };
/** Shampoo names milk and honey too, so past this lead the words do not count. */
const CLEARLY_INEDIBLE = 2;
const FRONT = { area: 200_000, budget: 60 };

async function readLargestPrint(reader: TextReader, photo: Photo): Promise<TextLine[]> {
  for await (const { places } of reader.pages(photo, FRONT.area)) {
    const largestFirst = places.filter(({ cost }) => cost > 2).sort((a, b) => b.height - a.height);
    return readPlaces(largestFirst, FRONT.budget);
  }
  return [];
}

/** A table that is small in the photo leaves it looking like a front, but its heading gives it away. */
async function readText(reader: TextReader, photo: Photo, look: PackageLook): Promise<PackageText> {
  const lines = look.side === 'front' ? await readLargestPrint(reader, photo) : [];
  const mayShowLabel = look.mayShowLabel || lines.some(({ text }) => isNutritionHeading(text));
  const found = mayShowLabel ? await readLabel(reader, photo) : undefined;
  return { label: found?.label, lines: lines.length > 0 ? lines : (found?.lines ?? []) };
}

/** Loads its models and tables when a photo first needs them.  */
export function createPackageReader(ocrFolder: string, threads: number) {
  const textReader = optionalTextReader(ocrFolder, threads);
  let everyday: Promise<EverydayFoods> | undefined;
  let branded: BrandedFoods | undefined;

  return async function readPackage(photo: Photo, { look, looks, hint }: Clues): Promise<PackageResult> {
    const reader = await textReader();
    const text = reader && (await readText(reader, photo, look));
    const searchesBars = look.mayShowBarcode && !text?.label;
    const barcode = await (searchesBars ? readBarcode(photo, reader) : glanceAtBarcode(photo));
    if (text?.label)
      return { kind: 'label', name: UNNAMED, barcode, items: [labelItem(text.label, UNNAMED)] };
    const nothingRead = { name: '', items: [], ...(!reader && { lacksOcr: true }) };
    if (barcode) return { kind: 'barcode', barcode, ...nothingRead };
    if (look.side !== 'barcode' && look.inedibleLead > CLEARLY_INEDIBLE) return NO_FOOD;
    const unread = look.side === 'front' ? undefined : { kind: look.side, ...nothingRead };
    if (unread && !look.mayShowFront) return unread;

    const { item, isNamed } = matchFront(
      looks,
      printedWordsOf(text?.lines ?? [], hint),
      await (everyday ??= loadEverydayFoods()),
      () => (branded ??= loadBrandedFoods()),
    );
    if (unread && !isNamed) return unread;
    return look.inedibleLead > 0 && !isNamed ? NO_FOOD : { kind: 'food', name: item.name, items: [item] };
  };
}
