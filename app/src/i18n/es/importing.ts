import type { importing as english } from '../en/importing';

const count = (n: number, one: string, many = `${one}s`) => `${n} ${n === 1 ? one : many}`;

export const importing: typeof english = {
  title: 'Importar',
  introTitle: 'Trae tu diario',
  intro:
    'Elige la exportación de otra app. Verás qué contiene antes de añadir nada, y se queda en este dispositivo.',
  choose: 'Elegir un archivo',
  chooseAnother: 'Elegir otro archivo',
  reading: 'Leyendo el archivo',
  sources: 'Archivos compatibles',
  files: {
    myfitnesspal: 'El zip de Informes › Exportar, o un CSV de su interior',
    cronometer: 'servings.csv, dailysummary.csv o biometrics.csv',
    loseit: 'El zip de loseit.com/export/data, o un CSV de su interior',
    macrofactor: 'Una exportación en CSV o xlsx',
    waistline: 'waistline_export.json o diary_export.csv',
    opennutritracker: 'opennutritracker-export.zip',
  },
  refused: 'No se puede importar este archivo',
  problems: {
    empty: () => 'El archivo está vacío. Expórtalo de nuevo.',
    tooLarge: (megabytes) => `El archivo contiene más de ${megabytes} MB. Exporta un periodo más corto.`,
    tooManyFiles: (limit) =>
      `El zip contiene más de ${limit} archivos. Elige el registro de comidas de su interior.`,
    tooManyRows: (limit) => `El archivo tiene más de ${limit} filas. Exporta un periodo más corto.`,
    damagedZip: () => 'El zip o el libro está incompleto, dañado o tiene contraseña. Descárgalo de nuevo.',
    farCell: () =>
      'El libro tiene celdas más allá de la fila 199 999 o la columna ZZ. Guarda el registro de comidas como CSV.',
    notUtf8: (file) => `${file} no es texto UTF-8. Usa la exportación original o guárdalo como «CSV UTF-8».`,
    damagedJson: (file) => `${file} está incompleto o no es JSON válido. Expórtalo de nuevo.`,
    openQuote: (row) =>
      `Unas comillas de la fila ${row} no se cierran; puede que el archivo esté incompleto.`,
    unknownFormat: () => 'Las columnas o campos no coinciden con ninguna exportación de las apps de abajo.',
    noNutrients: () =>
      'Esta exportación tiene alimentos, pero no una columna de energía. Expórtala de nuevo con nutrientes.',
    mixedDates: (dates) => `Las fechas ${dates} ponen el día y el mes en distinto orden.`,
    noRows: () => 'La exportación no contiene comidas, agua ni pesos.',
    noReadableRows: (value) =>
      `No se pudo leer ninguna fila. La primera tiene «${value}» como fecha o número.`,
  },
  days: (n) => count(n, 'día'),
  questions: {
    dateOrder: (example) => `¿Qué día es ${example}?`,
    decimalMark: (example) => `¿Qué número es ${example}?`,
    weightUnit: (example) => `El archivo indica un peso de ${example}. ¿En qué unidad?`,
    waterUnit: (example) => `El archivo indica ${example} de agua en un día. ¿En qué unidad?`,
  },
  answerFirst: 'Responde arriba para importar',
  willAdd: 'Se añadirá',
  meals: 'Comidas',
  water: 'Registros de agua',
  weights: 'Pesos',
  duplicates: 'Ya en tu diario',
  perDay: (kcal) => `${kcal} al día`,
  withoutEnergy: (n) => `${count(n, 'alimento')} sin calorías`,
  sharedDays: (n) =>
    `Ya tienes registros en ${n} de estos días. Se conservan, y las comidas importadas se añaden junto a ellos.`,
  nothingNew: 'Todo lo de este archivo ya está en tu diario.',
  leftOut: (n) => count(n, 'fila omitida', 'filas omitidas'),
  skipReasons: {
    deleted: () => 'Eliminado en la otra app',
    exercise: () => 'Ejercicio',
    date: (value) => (value ? `«${value}» no es una fecha` : 'Sin fecha'),
    number: (value) => `«${value}» no es un número válido`,
    columns: () => 'Más o menos celdas que el encabezado',
    incomplete: () => 'Falta el alimento o su cantidad',
  },
  row: (row, file) => `Fila ${row}, ${file}`,
  more: (n) => `${n} más sin poder leer`,
  import: 'Importar',
  importing: 'Importando',
  undoing: 'Quitando',
  stopped: 'La importación se interrumpió',
  stoppedAdvice: (cause) => `Importa de nuevo para añadir el resto; nada se duplica. Causa: ${cause}`,
  done: 'Importado',
  added: ({ meals, water, weights }) =>
    [
      meals && count(meals, 'comida'),
      water && count(water, 'registro de agua', 'registros de agua'),
      weights && count(weights, 'peso'),
    ]
      .filter(Boolean)
      .join(', '),
  showHistory: 'Ver historial',
  earlier: 'Importaciones anteriores',
  undoOf: (file) => `Deshacer la importación de ${file}`,
  undoTitle: '¿Deshacer esta importación?',
  undoMessage: (added) =>
    `Se quitarán ${added}, con los cambios que les hayas hecho. Lo que registraste aquí se conserva.`,
  undoConfirm: 'Deshacer importación',
  undone: 'Importación deshecha',
  names: { dayTotal: 'Total del día', food: 'Alimento' },
};
