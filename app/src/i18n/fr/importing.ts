import type { importing as english } from '../en/importing';

const count = (n: number, one: string, many = `${one}s`) => `${n} ${n < 2 ? one : many}`;

export const importing: typeof english = {
  title: 'Importer',
  introTitle: 'Reprenez votre journal',
  intro:
    'Choisissez l’export d’une autre app. Vous voyez son contenu avant tout ajout, et il reste sur cet appareil.',
  choose: 'Choisir un fichier',
  chooseAnother: 'Choisir un autre fichier',
  reading: 'Lecture du fichier',
  sources: 'Fichiers acceptés',
  files: {
    myfitnesspal: 'Le zip de Rapports › Exporter, ou un CSV qu’il contient',
    cronometer: 'servings.csv, dailysummary.csv ou biometrics.csv',
    loseit: 'Le zip de loseit.com/export/data, ou un CSV qu’il contient',
    macrofactor: 'Un export CSV ou xlsx',
    waistline: 'waistline_export.json ou diary_export.csv',
    opennutritracker: 'opennutritracker-export.zip',
  },
  refused: 'Ce fichier ne peut pas être importé',
  problems: {
    empty: () => 'Le fichier est vide. Exportez-le à nouveau.',
    tooLarge: (megabytes) => `Le fichier contient plus de ${megabytes} Mo. Exportez une période plus courte.`,
    tooManyFiles: (limit) =>
      `Le zip contient plus de ${limit} fichiers. Choisissez le journal alimentaire qu’il contient.`,
    tooManyRows: (limit) => `Le fichier a plus de ${limit} lignes. Exportez une période plus courte.`,
    damagedZip: () =>
      'Le zip ou le classeur est tronqué, endommagé ou protégé par un mot de passe. Téléchargez-le à nouveau.',
    farCell: () =>
      'Le classeur a des cellules au-delà de la ligne 199 999 ou de la colonne ZZ. Enregistrez le journal en CSV.',
    notUtf8: (file) =>
      `${file} n’est pas du texte UTF-8. Utilisez l’export d’origine ou enregistrez-le en « CSV UTF-8 ».`,
    damagedJson: (file) => `${file} est tronqué ou n’est pas du JSON valide. Exportez-le à nouveau.`,
    openQuote: (row) =>
      `Un guillemet de la ligne ${row} n’est jamais fermé ; le fichier est peut-être tronqué.`,
    unknownFormat: () => 'Les colonnes ou les champs ne correspondent à aucun export des apps ci-dessous.',
    noNutrients: () =>
      'Cet export liste des aliments sans colonne d’énergie. Refaites-le avec les nutriments.',
    mixedDates: (dates) => `Les dates ${dates} ne placent pas le jour et le mois dans le même ordre.`,
    noRows: () => 'L’export ne contient ni repas, ni eau, ni poids.',
    noReadableRows: (value) => `Aucune ligne n’est lisible. La première a « ${value} » comme date ou nombre.`,
  },
  days: (n) => count(n, 'jour'),
  questions: {
    dateOrder: (example) => `Quel jour est le ${example} ?`,
    decimalMark: (example) => `Quel nombre est ${example} ?`,
    weightUnit: (example) => `Le fichier indique un poids de ${example}. Dans quelle unité ?`,
    waterUnit: (example) => `Le fichier indique ${example} d’eau pour un jour. Dans quelle unité ?`,
  },
  answerFirst: 'Répondez d’abord ci-dessus',
  willAdd: 'À ajouter',
  meals: 'Repas',
  water: 'Prises d’eau',
  weights: 'Pesées',
  duplicates: 'Déjà dans votre journal',
  perDay: (kcal) => `${kcal} par jour`,
  withoutEnergy: (n) => `${count(n, 'aliment')} sans calories`,
  sharedDays: (n) =>
    `Vous avez déjà des entrées sur ${n} de ces jours. Elles restent, et les repas importés s’y ajoutent.`,
  nothingNew: 'Tout le contenu de ce fichier est déjà dans votre journal.',
  leftOut: (n) => count(n, 'ligne ignorée', 'lignes ignorées'),
  skipReasons: {
    deleted: () => 'Supprimé dans l’autre app',
    exercise: () => 'Exercice',
    date: (value) => (value ? `« ${value} » n’est pas une date` : 'Pas de date'),
    number: (value) => `« ${value} » n’est pas un nombre utilisable`,
    columns: () => 'Plus ou moins de cellules que l’en-tête',
    incomplete: () => 'L’aliment ou sa quantité manque',
  },
  row: (row, file) => `Ligne ${row}, ${file}`,
  more: (n) => count(n, 'autre illisible', 'autres illisibles'),
  import: 'Importer',
  importing: 'Import en cours',
  undoing: 'Suppression en cours',
  stopped: 'L’import s’est interrompu',
  stoppedAdvice: (cause) => `Importez à nouveau pour ajouter le reste, sans doublon. Cause : ${cause}`,
  done: 'Importé',
  added: ({ meals, water, weights }) =>
    [
      meals && `${meals} repas`,
      water && count(water, 'prise d’eau', 'prises d’eau'),
      weights && count(weights, 'pesée'),
    ]
      .filter(Boolean)
      .join(', '),
  showHistory: 'Voir l’historique',
  earlier: 'Imports précédents',
  undoOf: (file) => `Annuler l’import de ${file}`,
  undoTitle: 'Annuler cet import ?',
  undoMessage: (added) =>
    `Cela supprime ${added}, avec les modifications que vous y avez faites. Ce que vous avez saisi ici reste.`,
  undoConfirm: 'Annuler l’import',
  undone: 'Import annulé',
  names: { dayTotal: 'Total du jour', food: 'Aliment' },
};
