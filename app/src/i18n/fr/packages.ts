import type { packages as english } from '../en/packages';

export const packages: typeof english = {
  title: 'Produit',
  unnamed: 'Aliment emballé',
  unnamedWithCode: (lastDigits) => `Produit ${lastDigits}`,
  amount: 'Quantité',
  servings: (shown, count, amount) => `${shown} ${count >= 2 ? 'portions' : 'portion'} · ${amount}`,
  per100: (kcal, unit) => `${kcal} pour 100 ${unit}`,
  editValues: 'Modifier les valeurs',
  logged: (name) => `Ajouté : ${name}`,
  sources: {
    label: 'Lu sur l’étiquette. L’énergie et les macros concordent.',
    openFoodFacts: 'Données d’Open Food Facts, sous licence Open Database License.',
  },
  check: {
    title: 'Vérifier les valeurs',
    notice: (fields) => `Comparez avec l’emballage : ${fields.join(', ')}.`,
    field: 'À vérifier',
    unread: 'Non lu',
    next: 'Continuer',
  },
  unknown: {
    title: 'Nouveau produit',
    message: 'Photographiez une fois son tableau nutritionnel : il sera reconnu la prochaine fois.',
    code: (digits) => `Code-barres ${digits}`,
    photographLabel: 'Photographier l’étiquette',
    typeValues: 'Saisir les valeurs',
    lookUp: 'Chercher sur Open Food Facts',
    lookUpDetail: 'Envoie ce code-barres à openfoodfacts.org.',
    lookingUp: 'Recherche sur Open Food Facts',
    outcomes: {
      unknown: 'Open Food Facts ne connaît pas ce code-barres.',
      busy: 'Open Food Facts est surchargé. Réessayez dans une minute.',
      unreachable: 'Open Food Facts est injoignable. Vérifiez votre connexion.',
    },
  },
  unread: {
    labelTitle: 'L’étiquette n’a pas pu être lue',
    label: 'Cadrez le tableau nutritionnel en évitant les reflets, ou saisissez les valeurs.',
    noOcr: 'Ce serveur n’est pas configuré pour lire les étiquettes. Vous pouvez saisir les valeurs.',
    barcodeTitle: 'Le code-barres n’a pas pu être lu',
    barcode: 'Prenez une autre photo ou saisissez les chiffres sous les barres.',
    digits: 'Chiffres du code-barres',
    wrongDigits: 'Ces chiffres ne forment pas un code-barres valide. Comparez-les avec l’emballage.',
    retake: 'Prendre une autre photo',
  },
};
