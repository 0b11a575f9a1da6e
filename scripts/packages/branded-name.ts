import { MAX_NAME_LENGTH } from '@tracker/core/meals/meal-item';

const PACK_SIZE = /(?<=^|\s)\.?\d[\d.x/]*\s?(oz|z|gr|lb|ct|pk|ml|fl oz|ounces?|count)\.?(?=\s|$)/g;

/** USDA's names are mostly in capitals, and many repeat their flavour after a comma or give a pack size. */
export function tidyBrandedName(raw: string): string {
  const parts: string[] = [];
  for (const part of raw.toLowerCase().replace(/\s+/g, ' ').split(/, /)) {
    const tidy = part.replace(PACK_SIZE, '').replace(/ +/g, ' ').trim();
    if (tidy && !` ${parts.join(' ')} `.includes(` ${tidy} `)) parts.push(tidy);
  }
  return parts
    .join(', ')
    .replace(/(?<=^|[\s(/-])\p{L}/gu, (letter) => letter.toUpperCase())
    .slice(0, MAX_NAME_LENGTH)
    .trim();
}
