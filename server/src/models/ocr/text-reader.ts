import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { TextLine } from '@tracker/core/labels/text-line';
import { load } from 'js-yaml';
import { z } from 'zod';
import type { Photo } from '../../recognition/photo.ts';
import type { Blob, Point } from './blobs.ts';
import { detectText } from './detect-text.ts';
import { ALPHABET_FILE, DETECTOR_FILE, OCR_FILES, RECOGNIZER_FILE } from './files.ts';
import { type Character, readStrip } from './read-strip.ts';
import { openImageModel } from './session.ts';
import { type BlobGroup, groupByDirection, isLong, type Strip, stripOf } from './strips.ts';

/** A line that has been found and not yet read. */
export interface LinePlace {
  left: number;
  right: number;
  y: number;
  height: number;
  /** Its length in line heights, which is what reading it costs. */
  cost: number;
  read(): Promise<TextLine>;
}

/** The text that runs in one direction, in coordinates turned by `angle` so that it reads left to right. */
export interface Page {
  angle: number;
  places: LinePlace[];
}

export interface TextReader {
  /** Looks for lines in the photo scaled to `area` pixels. The main direction of text comes first. */
  pages(photo: Photo, area: number): AsyncGenerator<Page>;
}

/** Reads places in the order given until `budget` line heights are spent. */
export async function readPlaces(places: readonly LinePlace[], budget: number) {
  const lines: TextLine[] = [];
  for (const place of places) {
    budget -= place.cost;
    if (budget < 0) break;
    lines.push(await place.read());
  }
  return lines;
}

export const turned = ({ x, y }: Point, angle: number): Point => ({
  x: x * Math.cos(angle) + y * Math.sin(angle),
  y: y * Math.cos(angle) - x * Math.sin(angle),
});

const MAX_PAGES = 2;
const SAMPLES_FOR_UPRIGHT = 3;
const CLEARLY_READ = 0.93;
const configSchema = z.object({ PostProcess: z.object({ character_dict: z.array(z.coerce.string()) }) });

export const hasOcrModels = (folder: string) =>
  OCR_FILES.every((file) => existsSync(join(folder, file.saveAs)));

export async function openTextReader(folder: string, threads: number): Promise<TextReader> {
  const config = configSchema.parse(load(await readFile(join(folder, ALPHABET_FILE.saveAs), 'utf8')));
  const alphabet = ['', ...config.PostProcess.character_dict, ' '];
  const detector = await openImageModel(join(folder, DETECTOR_FILE.saveAs), threads);
  const recognizer = await openImageModel(join(folder, RECOGNIZER_FILE.saveAs), threads);

  return {
    async *pages(photo, area) {
      const read = (strip: Strip) => readStrip(recognizer, alphabet, photo, strip);
      const groups = groupByDirection(await detectText(detector, photo, area));
      for (const group of groups.slice(0, MAX_PAGES)) yield await pageOf(group, read);
    },
  };
}

type Read = (strip: Strip) => Promise<Character[]>;

async function pageOf(group: BlobGroup, read: Read): Promise<Page> {
  const angle = await readingDirection(group, read);
  const places = group.blobs.map((blob) => {
    const strip = stripOf(blob, angle);
    const { length, height } = strip;
    const { x, y } = turned(blob, angle);
    const place = { left: x - length / 2, right: x + length / 2, y, height, cost: 0.5 + length / height };
    return { ...place, read: async () => lineOf(await read(strip), strip, angle) };
  });
  return { angle, places };
}

/** A line's shape does not tell which end is its start, so a few are read both ways. */
async function readingDirection({ angle, blobs }: BlobGroup, read: Read) {
  const distanceFromWord = (blob: Blob) => Math.abs(blob.length / blob.thickness - 12);
  const samples = blobs
    .filter(isLong)
    .sort((a, b) => distanceFromWord(a) - distanceFromWord(b))
    .slice(0, SAMPLES_FOR_UPRIGHT);
  const readAll = async (direction: number) => {
    const characters: Character[] = [];
    for (const blob of samples) characters.push(...(await read(stripOf(blob, direction))));
    return { count: characters.length, sure: characters.reduce((sum, c) => sum + c.confidence ** 2, 0) };
  };
  const forward = await readAll(angle);
  if (forward.sure >= CLEARLY_READ * Math.max(forward.count, 5 * samples.length)) return angle;
  return (await readAll(angle + Math.PI)).sure > forward.sure ? angle + Math.PI : angle;
}

function lineOf(characters: Character[], strip: Strip, angle: number): TextLine {
  return {
    text: characters.map(({ text }) => text).join(''),
    height: strip.height,
    glyphs: characters.flatMap(({ text, along, confidence }) =>
      Array.from({ length: text.length }, () => ({ ...turned(strip.at(along, 0), angle), confidence })),
    ),
  };
}
