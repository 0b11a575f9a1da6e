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
  'a supermarket own-brand product in its packaging',
  'a food product with its name printed on the pack',
  'a frozen food box',
  'a packet of biscuits',
  'a vacuum pack of meat with a label',
);

export const UNPACKAGED_PROMPTS = photosOf(
  'a plate of food',
  'a bowl of food',
  'a home-cooked meal',
  'a restaurant dish',
  'a takeaway meal in a container',
  'fresh fruit',
  'fresh vegetables',
  'loose produce in a supermarket',
  'a drink in a glass',
  'a cup of coffee',
  'a pastry on a table',
  'a dessert',
  'a sandwich',
  'a piece of food on a table',
  'an everyday object',
  'an animal',
  'a person',
  'an outdoor scene',
  'a room',
);

export const INEDIBLE_PACKAGE_PROMPTS = photosOf(
  'a bottle of shampoo',
  'a bottle of lotion',
  'a cosmetics product',
  'a cleaning product',
  'laundry detergent',
  'a bottle of pills',
  'a box of medicine',
  'a tube of toothpaste',
  'a spray can',
  'a pack of cigarettes',
  'pet food',
  'a book cover',
  'a poster',
  'a boxed toy',
  'a box of electronics',
  'a parcel',
);

export const PACKAGE_PROMPTS = [
  ...LABEL_PROMPTS,
  ...BARCODE_PROMPTS,
  ...FRONT_PROMPTS,
  ...UNPACKAGED_PROMPTS,
  ...INEDIBLE_PACKAGE_PROMPTS,
];
