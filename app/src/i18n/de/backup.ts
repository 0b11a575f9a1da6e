import type { backup as english } from '../en/backup';

const count = (n: number, one: string, many: string) => `${n} ${n === 1 ? one : many}`;

export const backup: typeof english = {
  holds: (meals, drinks) =>
    `${count(meals, 'Mahlzeit', 'Mahlzeiten')} und ${count(drinks, 'Getränk', 'Getränke')}`,
  title: 'Deine Daten',
  nothingYet: 'Noch keine Einträge',
  onlyHere: 'Dein Tagebuch liegt nur auf diesem Gerät. Bewahre eine Sicherung woanders auf.',
  mayBeCleared:
    'Dieser Browser kann das Tagebuch bei Platzmangel löschen. Installiere die App oder lege eine Sicherung an.',
  saveSection: 'Kopie speichern',
  fullBackup: 'Komplette Sicherung',
  fullBackupDetail: 'Alles, mit Fotos (ZIP)',
  exportJson: 'Daten exportieren',
  exportJsonDetail: 'Alles außer Fotos (JSON)',
  exportCsv: 'Als Tabelle exportieren',
  exportCsvDetail: 'Eine Zeile je Speise oder Getränk (CSV)',
  bringSection: 'Daten übernehmen',
  restoreFile: 'Sicherung einspielen',
  restoreFileDetail: 'Ergänzt nur, was fehlt',
  importApp: 'Aus anderer App importieren',
  importAppDetail: 'MyFitnessPal, Lose It und mehr',
  snapshotsSection: 'Automatische Kopien',
  snapshotsDetail:
    'Von den letzten fünf Tagen, an denen du die App genutzt hast, liegt je eine auf diesem Gerät.',
  beforeUpdate: 'Vor einem Update',
  working: {
    saving: 'Datei wird vorbereitet',
    checking: 'Sicherung wird geprüft',
    restoring: 'Wird eingespielt',
  },
  previewTitle: 'Diese Sicherung einspielen?',
  madeOn: (date) => `Erstellt am ${date}.`,
  willAdd: 'Das wird ergänzt oder aktualisiert. Nichts wird gelöscht.',
  counts: {
    meals: 'Mahlzeiten',
    drinks: 'Getränke',
    dishes: 'Gerichte',
    photos: 'Fotos',
    others: 'Lebensmittel, Gewicht und Ziele',
  },
  lostPhotos: (n) =>
    `Fehlende oder beschädigte Fotos in dieser Sicherung: ${n}. Die Mahlzeiten kommen trotzdem zurück.`,
  restore: 'Einspielen',
  restored: 'Sicherung eingespielt',
  nothingNewTitle: 'Nichts einzuspielen',
  nothingNew: 'Alles aus dieser Sicherung steht schon in deinem Tagebuch.',
  refusedTitle: 'Diese Datei lässt sich nicht einspielen',
  unchanged: 'Dein Tagebuch wurde nicht verändert.',
  problems: {
    empty: () => 'Die Datei ist leer.',
    'cut-off': () => 'Die Datei ist unvollständig oder beschädigt. Kopiere sie noch einmal.',
    'not-a-backup': () => 'Das ist keine Sicherung dieser App. Nutze für Dateien anderer Apps den Import.',
    'not-utf8': () =>
      'Das ist keine Sicherung dieser App, oder sie wurde in einer anderen Kodierung als UTF-8 gespeichert.',
    'too-large': () => 'Das Tagebuch in dieser Datei ist über 200 MB groß, weit mehr als jedes echte.',
    newer: () => 'Die Sicherung stammt aus einer neueren Version. Aktualisiere zuerst die App.',
    'no-records': () => 'Die Sicherung enthält keine Einträge.',
    invalid: (place) => `In der Sicherung fehlt bei ${place} ein Wert, oder er ist unmöglich.`,
    'damaged-zip': () => 'Die ZIP-Datei ist unvollständig oder beschädigt. Kopiere sie noch einmal.',
  },
  deleteAll: 'Alle Daten löschen',
  deleteTitle: 'Alle Daten löschen?',
  deleteMessage:
    'Alle Mahlzeiten, Getränke, Gerichte, Fotos, automatischen Kopien, Erinnerungen und Einstellungen werden von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.',
  deleteConfirm: 'Alles löschen',
  deleted: 'Alle Daten gelöscht',
  gate: {
    otherTabTitle: 'In einem anderen Tab geöffnet',
    otherTab: 'Dein Tagebuch kann immer nur in einem Tab geöffnet sein.',
    useHere: 'Hier verwenden',
    insecureTitle: 'Diese Adresse ist nicht sicher',
    insecure:
      'Ein Browser kann das Tagebuch nur unter einer https-Adresse speichern oder auf dem Computer, auf dem der Server läuft.',
    newerTitle: 'Aktualisiere die App',
    newer: 'Dein Tagebuch wurde mit einer neueren Version gespeichert. Es wurde nicht verändert.',
    fullTitle: 'Der Speicher ist voll',
    full: 'Schaffe Platz auf diesem Gerät und versuche es erneut. Dein Tagebuch wurde nicht verändert.',
    failedTitle: 'Dein Tagebuch ließ sich nicht öffnen',
    damagedTitle: 'Dein Tagebuch muss repariert werden',
    missingTitle: 'Die Datei deines Tagebuchs fehlt',
    looking: 'Suche, was sich retten lässt',
    recoverable: (holds) => `${holds} lassen sich retten. Die alte Datei und deine Fotos bleiben erhalten.`,
    fromSnapshot: (date) => `Lücken werden aus der Kopie vom ${date} gefüllt.`,
    nothingRecoverable:
      'Kein Eintrag ist lesbar, und es gibt keine automatische Kopie. Die alte Datei und deine Fotos bleiben erhalten.',
    recover: 'Tagebuch retten',
    startEmpty: 'Mit leerem Tagebuch beginnen',
  },
};
