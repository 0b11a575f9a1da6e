import { labelItem } from '@tracker/core/labels/label-item';
import type { TextLine } from '@tracker/core/labels/text-line';
import type { RecognitionResult } from '@tracker/core/recognition/contract';
import { hasOcrModels, openTextReader, readPlaces, type TextReader } from '../../models/ocr/text-reader.ts';
import { glanceAtBarcode, readBarcode } from '../barcode/read-barcode.ts';
import { readLabel } from '../label/read-label.ts';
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
const FRONT = { area: 220_000, budget: 60 };

async function readLargestPrint(reader: TextReader, photo: Photo): Promise<TextLine[]> {
  for await (const { places } of reader.pages(photo, FRONT.area)) {
    const largestFirst = places.filter(({ cost }) => cost > 2).sort((a, b) => b.height - a.height);
    return (await readPlaces(largestFirst, FRONT.budget)).lines;
  }
  return [];
}

/** Loads its models and tables when a photo first needs them. The OCR models may arrive late, or never. */
export function createPackageReader(ocrFolder: string, threads: number) {
  let opened: Promise<TextReader> | undefined;
  let everyday: Promise<EverydayFoods> | undefined;
  let branded: BrandedFoods | undefined;

  async function textReader() {
    if (!opened && !hasOcrModels(ocrFolder)) return undefined;
    return (opened ??= openTextReader(ocrFolder, threads));
  }

  return async function readPackage(photo: Photo, { look, looks, hint }: Clues): Promise<PackageResult> {
    const reader = await textReader();
    const text = reader && look.mayShowLabel ? await readLabel(reader, photo) : undefined;
    const searchesBars = look.mayShowBarcode && !text?.label;
    const barcode = await (searchesBars ? readBarcode(photo, reader) : glanceAtBarcode(photo));
    if (text?.label)
      return { kind: 'label', name: UNNAMED, barcode, items: [labelItem(text.label, UNNAMED)] };
    const nothingRead = { name: '', items: [], ...(!reader && { lacksOcr: true }) };
    if (barcode) return { kind: 'barcode', barcode, ...nothingRead };
    const unread = look.side === 'front' ? undefined : { kind: look.side, ...nothingRead };
    if (unread && !look.mayShowFront) return unread;

    const lines = text?.lines ?? (reader ? await readLargestPrint(reader, photo) : []);
    const { item, isNamed } = matchFront(
      looks,
      printedWordsOf(lines, hint),
      await (everyday ??= loadEverydayFoods()),
      () => (branded ??= loadBrandedFoods()),
    );
    if (unread && !isNamed) return unread;
    return look.seemsInedible && !isNamed
      ? { kind: 'no-food', name: '', items: [] }
      : { kind: 'food', name: item.name, items: [item] };
  };
}
