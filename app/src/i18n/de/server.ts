import type { server as english } from '../en/server';

export const server: typeof english = {
  title: 'Erkennungsserver',
  address: 'Adresse',
  token: 'Zugriffstoken',
  tokenPlaceholder: 'Falls vorhanden',
  showToken: 'Token anzeigen',
  hideToken: 'Token verbergen',
  test: 'Verbindung testen',
  testing: 'Verbindung wird getestet…',
  saved: 'Server gespeichert',
  forget: 'Diesen Server vergessen',
  forgotten: 'Server entfernt',
  noneTitle: 'Noch kein Server',
  noneMessage: 'Fotos erkennt ein Server deiner Wahl. Der Rest des Tagebuchs funktioniert auch ohne.',
  pairTitle: 'Per QR-Code koppeln',
  pairMessage: 'Starte den Server auf deinem Computer mit diesem Befehl und scanne den angezeigten Code.',
  scan: 'QR-Code scannen',
  problems: {
    invalidAddress: 'Gib eine Adresse wie 192.168.1.20:8787 oder food.example.org ein',
    needsHttps:
      'Eine Adresse außerhalb deines Netzwerks muss mit https:// beginnen, damit Fotos verschlüsselt übertragen werden',
    invalidToken: 'Ein Token besteht nur aus Buchstaben, Ziffern und Satzzeichen, ohne Leerzeichen',
  },
  outcomes: {
    connected: { title: 'Verbunden', message: 'Der Server ist bereit für deine Fotos.' },
    starting: {
      title: 'Der Server startet',
      message: 'Er lädt seine Modelle. Versuche es in einer Minute erneut.',
    },
    busy: {
      title: 'Der Server ist ausgelastet',
      message: 'Er erhält zu viele Anfragen. Versuche es in einer Minute erneut.',
    },
    needsToken: {
      title: 'Das Token fehlt oder ist falsch',
      message: 'Scanne den QR-Code des Servers erneut oder gib das Token ein, das darunter steht.',
    },
    refused: {
      title: 'Der Server lehnt diese Adresse ab',
      message: 'Verwende die Adresse, die er beim Start anzeigt.',
    },
    notOurs: {
      title: 'Das ist kein Erkennungsserver',
      message: 'Unter dieser Adresse antwortet etwas anderes. Prüfe Adresse und Port.',
    },
    unreachable: {
      title: 'Keine Antwort',
      message: 'Prüfe, ob der Server läuft und dieses Gerät im selben Netzwerk ist.',
    },
  },
  otherOrigin:
    'Ein Browser erreicht einen zweiten Server nur, wenn der Server dieser Seite ihn in OTHER_SERVERS nennt und er diese Seite in ALLOWED_ORIGINS.',
  pair: {
    title: 'Mit einem Server koppeln',
    question: 'Deine Essensfotos hierher senden?',
    check: 'Fahre nur fort, wenn du den Server unter dieser Adresse selbst betreibst oder ihm vertraust.',
    local: 'In deinem eigenen Netzwerk',
    internet: 'Im Internet, verschlüsselt',
    replaces: (address) => `Das ersetzt ${address}.`,
    confirm: 'Koppeln',
    anyway: 'Trotzdem speichern',
    done: 'Gekoppelt. Der Server ist bereit für deine Fotos.',
    invalid: 'Dieser Kopplungscode ist nicht verwendbar',
    byHand: 'Adresse eingeben',
  },
};
