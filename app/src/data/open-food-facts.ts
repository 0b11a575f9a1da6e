import { draftOfProduct, PRODUCT_FIELDS, productReplySchema } from '@tracker/core/barcodes/open-food-facts';
import type { ProductDraft } from '@tracker/core/labels/label-fields';
import ky from 'ky';

const OPEN_FOOD_FACTS = 'https://world.openfoodfacts.org';
const TIMEOUT_MS = 10_000;
const TOO_MANY = [429, 503];

export type LookUp =
  { outcome: 'found'; draft: ProductDraft } | { outcome: 'unknown' | 'busy' | 'unreachable' };

interface LookUpOptions {
  language: string;
  /** The API asks every app to name itself. */
  headers: Record<string, string>;
  baseUrl?: string;
}

/** One request and no retry, since the service allows an address only a few a minute. */
export async function lookUpProduct(
  barcode: string,
  { language, headers, baseUrl = OPEN_FOOD_FACTS }: LookUpOptions,
): Promise<LookUp> {
  try {
    const response = await ky.get(`${baseUrl}/api/v2/product/${encodeURIComponent(barcode)}`, {
      searchParams: { fields: PRODUCT_FIELDS.join(), lc: language },
      headers,
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      timeout: TIMEOUT_MS,
      retry: 0,
      throwHttpErrors: false,
    });
    if (response.status === 404) return { outcome: 'unknown' };
    if (!response.ok) return { outcome: TOO_MANY.includes(response.status) ? 'busy' : 'unreachable' };
    const { status, product } = productReplySchema.parse(await response.json());
    return status === 1 && product
      ? { outcome: 'found', draft: draftOfProduct(product) }
      : { outcome: 'unknown' };
  } catch {
    return { outcome: 'unreachable' };
  }
}
