import type { Language } from '../../settings/language.ts';

/** A `scale` multiplies the number before it ("two dozen", "half a"); any other is added ("twenty five"). */
export interface NumberWord {
  value: number;
  scale: boolean;
}

const COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 15, 20, 30, 40, 50];
const SCALES = [1, 1 / 2, 1 / 3, 1 / 4, 2, 3, 12, 100];

/** In the order of `COUNTS` and `SCALES`, with other forms of a word after a slash. */
const WORDS: Record<
  Exclude<Language, 'zh'>,
  { counts: string; scales: string; others?: Record<string, number> }
> = {
  en: {
    counts:
      'one two three four five six seven eight nine ten eleven twelve fifteen twenty thirty forty fifty',
    scales: 'a/an half third/thirds quarter/quarters couple/pair/double few dozen hundred',
    others: {
      thirteen: 13,
      fourteen: 14,
      sixteen: 16,
      eighteen: 18,
      sixty: 60,
      seventy: 70,
      eighty: 80,
      ninety: 90,
    },
  },
  es: {
    counts:
      'uno dos tres cuatro cinco seis siete ocho nueve diez once doce quince veinte treinta cuarenta cincuenta',
    scales: 'un/una medio/media tercio/tercios cuarto/cuartos par pocos/pocas docena cien/ciento',
    others: { doscientos: 200, trescientos: 300, cuatrocientos: 400, quinientos: 500 },
  },
  de: {
    counts:
      'eins zwei drei vier funf sechs sieben acht neun zehn elf zwolf funfzehn zwanzig dreissig vierzig funfzig',
    scales:
      'ein/eine/einen/einem/einer halb/halbe/halber/halbes/halben drittel viertel paar einige dutzend hundert',
    others: {
      anderthalb: 1.5,
      eineinhalb: 1.5,
      zweieinhalb: 2.5,
      zweihundert: 200,
      dreihundert: 300,
      funfhundert: 500,
    },
  },
  fr: {
    counts:
      'un deux trois quatre cinq six sept huit neuf dix onze douze quinze vingt trente quarante cinquante',
    scales: 'un/une demi/demie/moitie tiers quart/quarts paire quelques douzaine cent/cents',
  },
};

function listed(words: string, values: number[], scale: boolean) {
  return words
    .split(' ')
    .flatMap((forms, index) =>
      forms.split('/').map((word) => [word, { value: values[index] ?? 1, scale }] as const),
    );
}

/** English and the user's own language only: the Spanish "once" and "dos" mean other things elsewhere. */
export function numberWordsOf(language: Language): Map<string, NumberWord> {
  const spoken = language === 'zh' ? [WORDS.en] : [WORDS.en, WORDS[language]];
  return new Map(
    spoken.flatMap(({ counts, scales, others = {} }) => [
      ...listed(counts, COUNTS, false),
      ...listed(scales, SCALES, true),
      ...Object.entries(others).map(([word, value]) => [word, { value, scale: false }] as const),
    ]),
  );
}

const CHINESE_DIGITS = '零一二三四五六七八九';
const CHINESE_POWERS: Partial<Record<string, number>> = { 十: 10, 百: 100, 千: 1000 };

export function chineseNumber(text: string): number {
  if (text === '半') return 0.5;
  let [total, digit, place] = [0, 0, 1];
  for (const character of text.replaceAll('两', '二')) {
    const power = CHINESE_POWERS[character];
    if (power) total += (digit || 1) * power;
    digit = power ? 0 : CHINESE_DIGITS.indexOf(character);
    // A last digit takes the next place down, unless a zero came between: 二百五 is 250, 二百零五 is 205.
    if (power) place = power / 10;
    else if (digit === 0) place = 1;
  }
  return total + digit * place;
}
