const photosOf = (...things: string[]) => things.map((thing) => `a photo of ${thing}.`);

export const LABEL_PROMPTS = photosOf(
  'a nutrition facts label',
  'a nutrition information panel on a food package',
  'a table of nutritional values per 100 g',
  'the back of a food package with an ingredients list in small print',
  'a printed product label with ingredients and nutritional values',
  'valeurs nutritionnelles',
  'nährwerte pro 100 g',
  'información nutricional',
);

export const BARCODE_PROMPTS = photosOf(
  'a barcode',
  'a barcode on a product',
  'a close-up of a upc barcode with digits',
  'a blurry ean barcode on a package',
);

export const FRONT_PROMPTS = photosOf(
  'the front of a branded food package',
  'a packaged grocery product with a brand logo',
  'a hand holding a carton in a supermarket',
  'a milk carton',
  'a juice carton',
  'a branded yogurt cup',
  'a labelled jar of food',
  'a labelled bottle of sauce',
  'a branded drink bottle',
  'a branded drink can',
  'a tin can of food',
  'a printed cardboard box of food',
  'a cereal box',
  'a printed snack bag',
  'a chocolate bar in its wrapper',
  'food sealed in printed plastic packaging',
);

export const PACKAGE_PROMPTS = [...LABEL_PROMPTS, ...BARCODE_PROMPTS, ...FRONT_PROMPTS];
