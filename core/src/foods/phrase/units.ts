import type { PortionUnit } from '../catalogue-food.ts';

export type Size = 'small' | 'medium' | 'large';
export type Unit = { grams: number } | { ml: number } | { portion: PortionUnit };

/** Spellings are normalised: lower case, no accents. Every language's are understood in every other. */
const SPELLINGS: [Unit, string][] = [
  [{ grams: 1 }, 'g gr grs gm gms gram grams gramme grammes gramo gramos gramm 克'],
  [{ grams: 1000 }, 'kg kilo kilos kilogram kilograms kilogramm kilogramo kilogramos kilogramme 公斤 千克'],
  [{ grams: 28.35 }, 'oz ounce ounces onza onzas'],
  [{ grams: 453.6 }, 'lb lbs pound pounds libra libras'],
  [{ grams: 500 }, 'pfund 斤'],
  [{ grams: 50 }, '两'],
  // As in "3 egg omelette".
  [{ grams: 61 }, 'eggsworth'],
  [{ grams: 0.5 }, 'pinch pinches pizca prise pincee'],
  [{ grams: 10 }, 'knob pat drizzle chorrito klecks'],
  [{ ml: 30 }, 'splash dollop dollops sip chorro schuss schluck nuage'],
  [{ ml: 1 }, 'ml mls cc milliliter milliliters millilitre millilitres mililitro mililitros 毫升'],
  [{ ml: 10 }, 'cl'],
  [{ ml: 100 }, 'dl'],
  [{ ml: 1000 }, 'l liter liters litre litres litro litros 升'],
  [{ ml: 29.57 }, 'floz'],
  // Between the American pint and the British one.
  [{ ml: 500 }, 'pint pints pinta pintas pinte pintes'],
  [
    { portion: 'serving' },
    'serving servings portion portions plate plates helping helpings bar bars side order pot pots tub bag bags pack packs packet packets racion raciones porcion porciones plato platos portionen teller becher packung assiette assiettes 份 盘 包 袋 盒',
  ],
  [
    { portion: 'piece' },
    'piece pieces pc pcs square squares clove cloves fillet fillets link links stalk stalks unidad unidades pieza piezas trozo trozos diente dientes stuck stucke stk riegel zehe zehen morceau morceaux carre carres gousse gousses 个 只 根 颗 粒 条 块 枚 张 串 瓣',
  ],
  [
    { portion: 'slice' },
    'slice slices rasher rashers strip strips wedge wedges rebanada rebanadas loncha lonchas rodaja rodajas scheibe scheiben tranche tranches part parts 片',
  ],
  [{ portion: 'bowl' }, 'bowl bowls bol boles bols cuenco cuencos tazon schale schalen schussel 碗'],
  [{ portion: 'cup' }, 'cup cups mug mugs taza tazas tasse tassen tasses 杯'],
  [
    { portion: 'tbsp' },
    'tbsp tbsps tbs tablespoon tablespoons spoon spoons spoonful spoonfuls cda cucharada cucharadas el essloffel loffel cas cuillere cuilleres 汤匙 大勺 勺',
  ],
  [
    { portion: 'tsp' },
    'tsp tsps teaspoon teaspoons cdta cucharadita cucharaditas tl teeloffel cac 茶匙 小勺',
  ],
  [{ portion: 'glass' }, 'glass glasses vaso vasos copa copas glas glaser verre verres 玻璃杯'],
  [{ portion: 'can' }, 'can cans tin tins lata latas dose dosen canette canettes boite boites 罐 听'],
  [{ portion: 'bottle' }, 'bottle bottles botella botellas flasche flaschen bouteille bouteilles 瓶'],
  [{ portion: 'shot' }, 'shot shots chupito chupitos 小杯'],
  [{ portion: 'scoop' }, 'scoop scoops bola bolas kugel kugeln boule boules 球'],
  [{ portion: 'handful' }, 'handful handfuls punado punados handvoll poignee poignees 把'],
];

const SIZE_SPELLINGS: [Size, string][] = [
  [
    'small',
    'small little pequeno pequena pequenos pequenas klein kleine kleiner kleines kleinen petit petite petits petites',
  ],
  [
    'medium',
    'medium regular mediano mediana medianos medianas mittelgrosse mittelgrosser mittelgrosses moyen moyenne',
  ],
  ['large', 'large big grande grandes gross grosse grosser grosses grossen grand grands gros'],
];

const byWord = <T>(spellings: [T, string][]) =>
  new Map(spellings.flatMap(([value, words]) => words.split(' ').map((word) => [word, value] as const)));

export const UNITS = byWord(SPELLINGS);
export const SIZES = byWord(SIZE_SPELLINGS);
