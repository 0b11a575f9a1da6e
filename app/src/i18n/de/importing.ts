import type { importing as english } from '../en/importing';

const count = (n: number, one: string, many: string) => `${n} ${n === 1 ? one : many}`;

export const importing: typeof english = {
  title: 'Import',
  introTitle: 'Nimm dein Tagebuch mit',
  intro:
    'Wähle den Export einer anderen App. Du siehst den Inhalt, bevor etwas hinzukommt, und er bleibt auf diesem Gerät.',
  choose: 'Datei wählen',
  chooseAnother: 'Andere Datei wählen',
  reading: 'Datei wird gelesen',
  sources: 'Passende Dateien',
  files: {
    myfitnesspal: 'Die ZIP-Datei aus Berichte › Export oder eine CSV daraus',
    cronometer: 'servings.csv, dailysummary.csv oder biometrics.csv',
    loseit: 'Die ZIP-Datei von loseit.com/export/data oder eine CSV daraus',
    macrofactor: 'Ein Export als CSV oder xlsx',
    waistline: 'waistline_export.json oder diary_export.csv',
    opennutritracker: 'opennutritracker-export.zip',
  },
  refused: 'Diese Datei lässt sich nicht importieren',
  problems: {
    empty: () => 'Die Datei ist leer. Exportiere sie erneut.',
    tooLarge: (megabytes) =>
      `Die Datei enthält mehr als ${megabytes} MB. Exportiere einen kürzeren Zeitraum.`,
    tooManyFiles: (limit) =>
      `Die ZIP-Datei enthält mehr als ${limit} Dateien. Wähle das Essensprotokoll darin.`,
    tooManyRows: (limit) => `Die Datei hat mehr als ${limit} Zeilen. Exportiere einen kürzeren Zeitraum.`,
    damagedZip: () =>
      'Die ZIP-Datei oder Arbeitsmappe ist unvollständig, beschädigt oder hat ein Passwort. Lade sie erneut herunter.',
    farCell: () =>
      'Die Arbeitsmappe hat Zellen jenseits von Zeile 199.999 oder Spalte ZZ. Speichere das Essensprotokoll als CSV.',
    notUtf8: (file) =>
      `${file} ist kein UTF-8-Text. Nimm den Original-Export oder speichere als „CSV UTF-8“.`,
    damagedJson: (file) => `${file} ist unvollständig oder kein gültiges JSON. Exportiere erneut.`,
    openQuote: (row) =>
      `Ein Anführungszeichen in Zeile ${row} wird nicht geschlossen; die Datei ist vielleicht unvollständig.`,
    unknownFormat: () => 'Die Spalten oder Felder passen zu keinem Export der unten genannten Apps.',
    noNutrients: () =>
      'Dieser Export nennt Lebensmittel, hat aber keine Energie-Spalte. Exportiere erneut mit Nährwerten.',
    mixedDates: (dates) => `In den Daten ${dates} stehen Tag und Monat in verschiedener Reihenfolge.`,
    noRows: () => 'Der Export enthält keine Einträge zu Essen, Wasser oder Gewicht.',
    noReadableRows: (value) => `Keine Zeile war lesbar. In der ersten steht „${value}“ als Datum oder Zahl.`,
  },
  days: (n) => count(n, 'Tag', 'Tage'),
  questions: {
    dateOrder: (example) => `Welcher Tag ist ${example}?`,
    decimalMark: (example) => `Welche Zahl ist ${example}?`,
    weightUnit: (example) => `Die Datei nennt ein Gewicht von ${example}. In welcher Einheit?`,
    waterUnit: (example) => `Die Datei nennt ${example} Wasser für einen Tag. In welcher Einheit?`,
  },
  answerFirst: 'Zuerst oben antworten',
  willAdd: 'Kommt hinzu',
  meals: 'Mahlzeiten',
  water: 'Wassereinträge',
  weights: 'Gewichte',
  duplicates: 'Schon im Tagebuch',
  perDay: (kcal) => `${kcal} pro Tag`,
  withoutEnergy: (n) => `${n} Lebensmittel ohne Kalorien`,
  sharedDays: (n) =>
    `An ${n} dieser Tage hast du schon Einträge. Sie bleiben, importierte Mahlzeiten kommen dazu.`,
  nothingNew: 'Alles in dieser Datei steht schon in deinem Tagebuch.',
  leftOut: (n) => `${count(n, 'Zeile', 'Zeilen')} ausgelassen`,
  skipReasons: {
    deleted: () => 'In der anderen App gelöscht',
    exercise: () => 'Sport',
    date: (value) => (value ? `„${value}“ ist kein Datum` : 'Kein Datum'),
    number: (value) => `„${value}“ ist keine brauchbare Zahl`,
    columns: () => 'Mehr oder weniger Zellen als die Kopfzeile',
    incomplete: () => 'Das Lebensmittel oder die Menge fehlt',
  },
  row: (row, file) => `Zeile ${row}, ${file}`,
  more: (n) => `${n} weitere nicht lesbar`,
  import: 'Importieren',
  importing: 'Wird importiert',
  undoing: 'Wird entfernt',
  stopped: 'Der Import wurde abgebrochen',
  stoppedAdvice: (cause) =>
    `Importiere erneut, um den Rest hinzuzufügen; nichts kommt doppelt. Ursache: ${cause}`,
  done: 'Importiert',
  added: ({ meals, water, weights }) =>
    [
      meals && count(meals, 'Mahlzeit', 'Mahlzeiten'),
      water && count(water, 'Wassereintrag', 'Wassereinträge'),
      weights && count(weights, 'Gewicht', 'Gewichte'),
    ]
      .filter(Boolean)
      .join(', '),
  showHistory: 'Verlauf anzeigen',
  earlier: 'Frühere Importe',
  undoOf: (file) => `Import von ${file} rückgängig machen`,
  undoTitle: 'Import rückgängig machen?',
  undoMessage: (added) =>
    `Entfernt werden ${added}, samt deinen Änderungen daran. Was du hier eingetragen hast, bleibt.`,
  undoConfirm: 'Import rückgängig machen',
  undone: 'Import rückgängig gemacht',
  names: { dayTotal: 'Tagessumme', food: 'Lebensmittel' },
};
