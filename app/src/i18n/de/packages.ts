import type { packages as english } from '../en/packages';

export const packages: typeof english = {
  title: 'Produkt',
  unnamed: 'Verpacktes Lebensmittel',
  unnamedWithCode: (lastDigits) => `Produkt ${lastDigits}`,
  amount: 'Menge',
  servings: (shown, count, amount) => `${shown} ${count === 1 ? 'Portion' : 'Portionen'} · ${amount}`,
  per100: (kcal, unit) => `${kcal} pro 100 ${unit}`,
  editValues: 'Werte bearbeiten',
  logged: (name) => `${name} eingetragen`,
  sources: {
    label: 'Vom Etikett gelesen. Energie und Makros passen zusammen.',
    openFoodFacts: 'Von Open Food Facts, unter der Open Database License.',
  },
  check: {
    title: 'Werte prüfen',
    notice: (fields) => `Vergleiche mit der Verpackung: ${fields.join(', ')}.`,
    field: 'Bitte prüfen',
    unread: 'Nicht gelesen',
    next: 'Weiter',
  },
  unknown: {
    title: 'Neues Produkt',
    message: 'Fotografiere einmal die Nährwerttabelle, dann ist es beim nächsten Mal bekannt.',
    code: (digits) => `Barcode ${digits}`,
    photographLabel: 'Nährwerte fotografieren',
    typeValues: 'Werte eingeben',
    lookUp: 'Bei Open Food Facts suchen',
    lookUpDetail: 'Sendet diesen Barcode an openfoodfacts.org.',
    lookingUp: 'Open Food Facts wird gefragt',
    outcomes: {
      unknown: 'Open Food Facts kennt diesen Barcode nicht.',
      busy: 'Open Food Facts ist ausgelastet. Versuche es in einer Minute noch einmal.',
      unreachable: 'Open Food Facts ist nicht erreichbar. Prüfe deine Verbindung.',
    },
  },
  unread: {
    labelTitle: 'Das Etikett war nicht lesbar',
    label: 'Fülle das Bild mit der Nährwerttabelle und vermeide Spiegelungen, oder gib die Werte ein.',
    noOcr: 'Dieser Server ist nicht zum Lesen von Etiketten eingerichtet. Du kannst die Werte eingeben.',
    barcodeTitle: 'Der Barcode war nicht lesbar',
    barcode: 'Mach ein neues Foto oder gib die Ziffern unter den Strichen ein.',
    digits: 'Ziffern des Barcodes',
    wrongDigits: 'Diese Ziffern sind kein gültiger Barcode. Vergleiche sie mit der Verpackung.',
    retake: 'Neues Foto machen',
  },
};
