import type { server as english } from '../en/server';

export const server: typeof english = {
  title: 'Serveur de reconnaissance',
  address: 'Adresse',
  token: 'Jeton d’accès',
  tokenPlaceholder: 'S’il en a un',
  showToken: 'Afficher le jeton',
  hideToken: 'Masquer le jeton',
  test: 'Tester la connexion',
  testing: 'Test de la connexion…',
  saved: 'Serveur enregistré',
  forget: 'Oublier ce serveur',
  forgotten: 'Serveur oublié',
  noneTitle: 'Pas encore de serveur',
  noneMessage:
    'Les photos sont reconnues par un serveur de votre choix. Le reste du journal fonctionne sans lui.',
  pairTitle: 'Associer par code QR',
  pairMessage:
    'Lancez le serveur sur votre ordinateur avec cette commande, puis scannez le code qu’il affiche.',
  scan: 'Scanner le code QR',
  problems: {
    invalidAddress: 'Saisissez une adresse comme 192.168.1.20:8787 ou food.example.org',
    needsHttps:
      'Une adresse hors de votre réseau doit commencer par https:// pour que les photos soient chiffrées',
    invalidToken: 'Un jeton ne contient que des lettres, des chiffres et de la ponctuation, sans espaces',
  },
  outcomes: {
    connected: { title: 'Connecté', message: 'Le serveur est prêt pour vos photos.' },
    starting: { title: 'Le serveur démarre', message: 'Il charge ses modèles. Réessayez dans une minute.' },
    busy: {
      title: 'Le serveur est occupé',
      message: 'Il reçoit trop de requêtes. Réessayez dans une minute.',
    },
    needsToken: {
      title: 'Le jeton est absent ou incorrect',
      message: 'Scannez à nouveau le code QR du serveur ou saisissez le jeton affiché dessous.',
    },
    refused: {
      title: 'Le serveur refuse cette adresse',
      message: 'Utilisez l’adresse qu’il affiche au démarrage.',
    },
    notOurs: {
      title: 'Ce n’est pas un serveur de reconnaissance',
      message: 'Autre chose répond à cette adresse. Vérifiez l’adresse et le port.',
    },
    unreachable: {
      title: 'Pas de réponse',
      message: 'Vérifiez que le serveur est lancé et que cet appareil est sur le même réseau.',
    },
  },
  otherOrigin:
    'Un navigateur n’atteint un second serveur que si celui de cette page le cite dans OTHER_SERVERS et que l’autre cite cette page dans ALLOWED_ORIGINS.',
  pair: {
    title: 'Associer un serveur',
    question: 'Envoyer vos photos de repas ici\u00a0?',
    check: 'Ne continuez que s’il s’agit de votre serveur ou d’un serveur de confiance.',
    local: 'Sur votre propre réseau',
    internet: 'Sur Internet, chiffré',
    replaces: (address) => `Il remplace ${address}.`,
    confirm: 'Associer',
    anyway: 'Enregistrer quand même',
    done: 'Associé. Le serveur est prêt pour vos photos.',
    invalid: 'Ce code d’association est inutilisable',
    byHand: 'Saisir l’adresse',
  },
};
