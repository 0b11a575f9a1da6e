import * as fc from 'fast-check';

const round = (value, step) => Number((Math.round(value / step) * step).toFixed(2));

/** Values for 100 g that a real food could have, and a serving. */
export const products = fc
  .record({
    shares: fc.tuple(...[60, 80, 35, 10].map((most) => fc.integer({ min: 0, max: most * 10 }))),
    serving: fc.constantFrom(15, 25, 30, 40, 45, 55, 125, 150, 200, 240, 330),
  })
  .map(({ shares, serving }) => {
    const scale = Math.min(0.1, 95 / (shares.reduce((a, b) => a + b) || 1));
    const [fatG, carbsG, proteinG, fiberG] = shares.map((share) => round(share * scale, 0.1));
    return { fatG, carbsG, proteinG, fiberG, serving, kcal: 9 * fatG + 4 * (carbsG + proteinG) + 2 * fiberG };
  });

// Heading, per 100 g, per serving, energy, fat, saturates, carbohydrate, sugars, fibre, protein, salt.
export const LANGUAGES = {
  en: 'Typical values|per 100g|per serving|Energy|Fat|of which saturates|Carbohydrate|of which sugars|Fibre|Protein|Salt',
  de: 'Nährwerte|pro 100 g|pro Portion|Brennwert|Fett|davon gesättigte Fettsäuren|Kohlenhydrate|davon Zucker|Ballaststoffe|Eiweiß|Salz',
  fr: 'Valeurs moyennes|pour 100 g|par portion|Énergie|Matières grasses|dont acides gras saturés|Glucides|dont sucres|Fibres alimentaires|Protéines|Sel',
  es: 'Información nutricional|por 100 g|por ración|Valor energético|Grasas|de las cuales saturadas|Hidratos de carbono|de los cuales azúcares|Fibra alimentaria|Proteínas|Sal',
  it: 'Valori medi|per 100 g|per porzione|Energia|Grassi|di cui acidi grassi saturi|Carboidrati|di cui zuccheri|Fibre|Proteine|Sale',
  pt: 'Declaração nutricional|por 100 g|por dose|Energia|Lípidos|dos quais saturados|Hidratos de carbono|dos quais açúcares|Fibra|Proteínas|Sal',
  nl: 'Voedingswaarde|per 100 g|per portie|Energie|Vetten|waarvan verzadigde vetzuren|Koolhydraten|waarvan suikers|Vezels|Eiwitten|Zout',
  sv: 'Näringsvärde|per 100 g|per portion|Energi|Fett|varav mättat fett|Kolhydrat|varav sockerarter|Fiber|Protein|Salt',
  da: 'Næringsindhold|pr. 100 g|pr. portion|Energi|Fedt|heraf mættede fedtsyrer|Kulhydrat|heraf sukkerarter|Kostfibre|Protein|Salt',
  fi: 'Ravintosisältö|100 g|annos|Energia|Rasva|josta tyydyttynyttä|Hiilihydraatit|josta sokereita|Ravintokuitu|Proteiini|Suola',
  pl: 'Wartość odżywcza|w 100 g|w porcji|Wartość energetyczna|Tłuszcz|w tym kwasy tłuszczowe nasycone|Węglowodany|w tym cukry|Błonnik|Białko|Sól',
  cs: 'Výživové údaje|na 100 g|na porci|Energetická hodnota|Tuky|z toho nasycené mastné kyseliny|Sacharidy|z toho cukry|Vláknina|Bílkoviny|Sůl',
};

const table = (rows) => {
  const widths = rows[0].map((_, i) => Math.max(...rows.map((row) => (row[i] ?? '').length)) + 3);
  return rows.map((row) => row.map((cell, i) => cell.padEnd(widths[i])).join('')).join('\n');
};
const kJ = (kcal) => Math.round(kcal * 4.184);
const per100 = ({ kcal, fatG, carbsG, proteinG }) => ({ kcal: Math.round(kcal), fatG, carbsG, proteinG });

function europeanRows(product, language) {
  const [, , , ...names] = LANGUAGES[language].split('|');
  const { fatG, carbsG, fiberG, proteinG } = product;
  const grams = [fatG, fatG * 0.4, carbsG, carbsG * 0.3, fiberG, proteinG, 0.8];
  const column = (share) => [
    `${kJ(product.kcal * share)} kJ / ${Math.round(product.kcal * share)} kcal`,
    ...grams.map(
      (value) => `${String(round(value * share, 0.1)).replace('.', language === 'en' ? '.' : ',')} g`,
    ),
  ];
  return { names, hundred: column(1), serving: column(product.serving / 100) };
}

function americanValues({ fatG, carbsG, proteinG, fiberG, kcal, serving }) {
  const of = (value, step) => round((value * serving) / 100, step);
  return {
    kcal: of(kcal, of(kcal, 1) > 50 ? 10 : 5),
    fatG: of(fatG, of(fatG, 0.1) < 5 ? 0.5 : 1),
    carbsG: of(carbsG + fiberG, 1),
    proteinG: of(proteinG, 1),
    fiberG: of(fiberG, 1),
  };
}

/** Each gives a label's text and what it says, as printed. */
export const LAYOUTS = {
  'European, one column'(product, language) {
    const [heading, hundredHeading] = LANGUAGES[language].split('|');
    const { names, hundred } = europeanRows(product, language);
    return {
      text: table([[heading, hundredHeading], ...names.map((name, i) => [name, hundred[i]])]),
      printedPer: '100',
      values: per100(product),
    };
  },
  'European, with a serving and percentages'(product, language) {
    const [heading, hundredHeading, servingHeading] = LANGUAGES[language].split('|');
    const { names, hundred, serving } = europeanRows(product, language);
    const rows = names.map((name, i) => [name, hundred[i], serving[i], `${3 + 2 * i} %`]);
    const text = table([
      [heading, hundredHeading, `${servingHeading} (${product.serving} g)`, '%*'],
      ...rows,
    ]);
    return {
      text: `${text}\n*RI (8400 kJ/2000 kcal)`,
      printedPer: '100',
      values: per100(product),
      serving: product.serving,
    };
  },
  'European, serving first'(product, language) {
    const [heading, hundredHeading, servingHeading] = LANGUAGES[language].split('|');
    const { names, hundred, serving } = europeanRows(product, language);
    const rows = names.map((name, i) => [name, serving[i], hundred[i]]);
    const text = table([[heading, `${servingHeading} ${product.serving} g`, hundredHeading], ...rows]);
    return { text, printedPer: '100', values: per100(product), serving: product.serving };
  },
  'European, running text'(product, language) {
    const [heading, hundredHeading] = LANGUAGES[language].split('|');
    const { names, hundred } = europeanRows(product, language);
    const tight = (amount) => amount.replaceAll(' ', '');
    const sentence = `${heading} ${hundredHeading}: ${names.map((name, i) => `${name} ${tight(hundred[i])}`).join(', ')}.`;
    return { text: sentence.replace(/(.{1,52})( |$)/g, '$1\n'), printedPer: '100', values: per100(product) };
  },
  Australian(product) {
    const { kcal, proteinG, fatG, carbsG, fiberG, serving } = product;
    const row = (name, value, unit = 'g', step = 0.1) => [
      name,
      `${round((value * serving) / 100, step)}${unit}`,
      `${round(value, step)}${unit}`,
    ];
    const rows = [
      ['', 'Avg Quantity', 'Avg Quantity'],
      ['', 'per Serving', 'per 100g'],
      row('Energy', kJ(kcal), 'kJ', 1),
      row('Protein', proteinG),
      row('Fat, total', fatG),
      row('- saturated', fatG / 2),
      row('Carbohydrate', carbsG),
      row('- sugars', carbsG / 2),
      row('Dietary fibre', fiberG),
      row('Sodium', 320, 'mg', 1),
    ];
    const text = `NUTRITION INFORMATION\nServings per package: 8\nServing size: ${serving}g\n${table(rows)}`;
    return { text, printedPer: '100', values: per100(product), serving };
  },
  American(product) {
    const { fiberG, ...values } = americanValues(product);
    const rows = [
      ['Serving size', `2/3 cup (${product.serving}g)`],
      ['Amount per serving'],
      ['Calories', String(values.kcal)],
      ['', '% Daily Value*'],
      [`Total Fat ${values.fatG}g`, '10%'],
      ['Saturated Fat 0g', '0%'],
      ['Trans Fat 0g'],
      ['Cholesterol 0mg', '0%'],
      ['Sodium 160mg', '7%'],
      [`Total Carbohydrate ${values.carbsG}g`, '13%'],
      [`Dietary Fiber ${fiberG}g`, '14%'],
      ['Total Sugars 0g'],
      ['Includes 0g Added Sugars', '0%'],
      [`Protein ${values.proteinG}g`],
    ];
    const footnote =
      '*Based on a 2,000 calorie diet.\nTotal Fat   Less than   65g   80g\nTotal Carbohydrate    300g  375g\nFat 9 • Carbohydrate 4 • Protein 4';
    return {
      text: `Nutrition Facts\n8 servings per container\n${table(rows)}\n${footnote}`,
      printedPer: 'serving',
      values,
      serving: product.serving,
    };
  },
  'American, two columns'(product) {
    const { fiberG, ...values } = americanValues(product);
    const row = (name, value, unit = 'g') => [
      name,
      `${value}${unit}`,
      unit && '8%',
      `${value * 2}${unit}`,
      unit && '16%',
    ];
    const rows = [
      ['', 'Per serving', '', 'Per container', ''],
      row('Calories', values.kcal, ''),
      row('Total Fat', values.fatG),
      row('Sodium', 240, 'mg'),
      row('Total Carb.', values.carbsG),
      row('Dietary Fiber', fiberG),
      row('Protein', values.proteinG),
    ];
    const text = `Nutrition Facts\n2 servings per container\nServing size   1 cup (${product.serving}g)\n${table(rows)}`;
    return { text, printedPer: 'serving', values, serving: product.serving };
  },
  'American, linear'(product) {
    const { fiberG, ...values } = americanValues(product);
    const sentence =
      `Nutrition Facts Servings: 12, Serv. size: 1 piece (${product.serving}g), Amount per serving: Calories ${values.kcal}, ` +
      `Total Fat ${values.fatG}g (3% DV), Sat. Fat 0g (0% DV), Trans Fat 0g, Sodium 85mg (4% DV), ` +
      `Total Carb. ${values.carbsG}g (2% DV), Fiber ${fiberG}g (0% DV), Total Sugars 0g, Protein ${values.proteinG}g.`;
    return {
      text: sentence.replace(/(.{1,56})( |$)/g, '$1\n'),
      printedPer: 'serving',
      values,
      serving: product.serving,
    };
  },
  Canadian(product) {
    const { fiberG, ...values } = americanValues(product);
    const text = `Nutrition Facts\nValeur nutritive\nPer 1 cup (${product.serving} g)\npour 1 tasse (${product.serving} g)\n${table(
      [
        [`Calories ${values.kcal}`, '% Daily Value*'],
        [`Fat / Lipides ${values.fatG} g`, '4 %'],
        ['Saturated / saturés 0 g', '0 %'],
        ['+ Trans / trans 0 g'],
        [`Carbohydrate / Glucides ${values.carbsG} g`],
        [`Fibre / Fibres ${fiberG} g`, '9 %'],
        [`Protein / Protéines ${values.proteinG} g`],
      ],
    )}`;
    return { text, printedPer: 'serving', values, serving: product.serving };
  },
};

export const labelsOf = (layout) =>
  fc.tuple(products, fc.constantFrom(...Object.keys(LANGUAGES))).map((parts) => LAYOUTS[layout](...parts));

/** Within 5%, or the label's own rounding. */
export function saysTheSame(item, { printedPer, values }) {
  const scale = printedPer === '100' ? 1 : item.grams / 100;
  return Object.entries(values).every(
    ([key, value]) =>
      Math.abs(item.per100g[key] * scale - value) <= Math.max(0.05 * value, key === 'kcal' ? 2 : 0.3),
  );
}
