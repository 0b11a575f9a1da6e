import type { backup as english } from '../en/backup';

const count = (n: number, one: string, many: string) => `${n} ${n < 2 ? one : many}`;

export const backup: typeof english = {
  holds: (meals, drinks) => `${count(meals, 'repas', 'repas')} et ${count(drinks, 'boisson', 'boissons')}`,
  title: 'Vos données',
  nothingYet: 'Rien d’enregistré',
  onlyHere: 'Votre journal n’est que sur cet appareil. Gardez une sauvegarde ailleurs.',
  mayBeCleared:
    'Ce navigateur peut effacer le journal s’il manque de place. Installez l’app ou gardez une sauvegarde.',
  saveSection: 'Enregistrer une copie',
  fullBackup: 'Sauvegarde complète',
  fullBackupDetail: 'Tout, avec les photos (zip)',
  exportJson: 'Exporter les données',
  exportJsonDetail: 'Tout sauf les photos (JSON)',
  exportCsv: 'Exporter pour un tableur',
  exportCsvDetail: 'Une ligne par aliment ou boisson (CSV)',
  bringSection: 'Récupérer des données',
  restoreFile: 'Restaurer une sauvegarde',
  restoreFileDetail: 'N’ajoute que ce qui manque',
  importApp: 'Importer d’une autre app',
  importAppDetail: 'MyFitnessPal, Lose It et d’autres',
  snapshotsSection: 'Copies automatiques',
  snapshotsDetail:
    'Cet appareil en garde une pour chacun des cinq derniers jours où vous avez utilisé l’app.',
  beforeUpdate: 'Avant une mise à jour',
  working: {
    saving: 'Préparation du fichier',
    checking: 'Vérification de la sauvegarde',
    restoring: 'Restauration',
  },
  previewTitle: 'Restaurer cette sauvegarde ?',
  madeOn: (date) => `Créée le ${date}.`,
  willAdd: 'Ces éléments seront ajoutés ou mis à jour. Rien n’est supprimé.',
  counts: {
    meals: 'Repas',
    drinks: 'Boissons',
    dishes: 'Plats',
    photos: 'Photos',
    others: 'Aliments, pesées et objectifs',
  },
  lostPhotos: (n) =>
    `Photos absentes de cette sauvegarde ou endommagées : ${n}. Les repas sont quand même restaurés.`,
  restore: 'Restaurer',
  restored: 'Sauvegarde restaurée',
  nothingNewTitle: 'Rien à restaurer',
  nothingNew: 'Tout le contenu de cette sauvegarde est déjà dans votre journal.',
  refusedTitle: 'Impossible de restaurer ce fichier',
  unchanged: 'Votre journal n’a pas été modifié.',
  problems: {
    empty: () => 'Le fichier est vide.',
    'cut-off': () => 'Le fichier est tronqué ou endommagé. Essayez de le copier à nouveau.',
    'not-a-backup': () =>
      'Ce n’est pas une sauvegarde de cette app. Pour le fichier d’une autre app, utilisez Importer.',
    'not-utf8': () =>
      'Ce n’est pas une sauvegarde de cette app, ou elle a été réenregistrée dans un autre encodage que l’UTF-8.',
    'too-large': () => 'Le journal de ce fichier dépasse 200 Mo, bien plus que tout journal réel.',
    newer: () => 'La sauvegarde provient d’une version plus récente. Mettez d’abord l’app à jour.',
    'no-records': () => 'La sauvegarde ne contient aucune entrée.',
    invalid: (place) => `La sauvegarde contient une valeur manquante ou impossible à ${place}.`,
    'damaged-zip': () => 'Le fichier zip est tronqué ou endommagé. Essayez de le copier à nouveau.',
  },
  deleteAll: 'Supprimer toutes les données',
  deleteTitle: 'Supprimer toutes les données ?',
  deleteMessage:
    'Tous les repas, boissons, plats, photos, copies automatiques, rappels et réglages sont supprimés de cet appareil. C’est irréversible.',
  deleteConfirm: 'Tout supprimer',
  deleted: 'Toutes les données ont été supprimées',
  gate: {
    otherTabTitle: 'Ouvert dans un autre onglet',
    otherTab: 'Votre journal ne peut être ouvert que dans un onglet à la fois.',
    useHere: 'Utiliser ici',
    insecureTitle: 'Cette adresse n’est pas sécurisée',
    insecure:
      'Un navigateur ne peut conserver le journal qu’à une adresse https ou sur l’ordinateur qui fait tourner le serveur.',
    newerTitle: 'Mettez l’app à jour',
    newer: 'Votre journal a été enregistré par une version plus récente de l’app. Il n’a pas été modifié.',
    fullTitle: 'Le stockage est plein',
    full: 'Libérez de la place sur cet appareil, puis réessayez. Votre journal n’a pas été modifié.',
    failedTitle: 'Impossible d’ouvrir votre journal',
    damagedTitle: 'Votre journal doit être réparé',
    missingTitle: 'Le fichier de votre journal est introuvable',
    looking: 'Recherche de ce qui est récupérable',
    recoverable: (holds) => `${holds} sont récupérables. L’ancien fichier et vos photos sont conservés.`,
    fromSnapshot: (date) => `Les manques sont comblés avec la copie du ${date}.`,
    nothingRecoverable:
      'Aucune entrée n’est lisible et il n’y a pas de copie automatique. L’ancien fichier et vos photos sont conservés.',
    recover: 'Récupérer mon journal',
    startEmpty: 'Commencer avec un journal vide',
  },
};
