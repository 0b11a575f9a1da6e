import type { server as english } from '../en/server';

export const server: typeof english = {
  title: 'Servidor de reconocimiento',
  address: 'Dirección',
  token: 'Token de acceso',
  tokenPlaceholder: 'Si tiene uno',
  showToken: 'Mostrar token',
  hideToken: 'Ocultar token',
  test: 'Probar conexión',
  testing: 'Probando la conexión…',
  saved: 'Servidor guardado',
  forget: 'Olvidar este servidor',
  forgotten: 'Servidor olvidado',
  noneTitle: 'Aún no hay servidor',
  noneMessage: 'Las fotos las reconoce un servidor que tú eliges. El resto del diario funciona sin él.',
  pairTitle: 'Vincular con un código QR',
  pairMessage: 'Inicia el servidor en tu ordenador con este comando y escanea el código que muestra.',
  scan: 'Escanear código QR',
  problems: {
    invalidAddress: 'Escribe una dirección como 192.168.1.20:8787 o food.example.org',
    needsHttps: 'Una dirección fuera de tu red debe empezar por https:// para que las fotos viajen cifradas',
    invalidToken: 'Un token solo tiene letras, cifras y signos de puntuación, sin espacios',
  },
  outcomes: {
    connected: { title: 'Conectado', message: 'El servidor está listo para tus fotos.' },
    starting: {
      title: 'El servidor se está iniciando',
      message: 'Está cargando sus modelos. Inténtalo de nuevo en un minuto.',
    },
    busy: {
      title: 'El servidor está ocupado',
      message: 'Recibe demasiadas solicitudes. Inténtalo de nuevo en un minuto.',
    },
    needsToken: {
      title: 'Falta el token o es incorrecto',
      message: 'Vuelve a escanear el código QR del servidor o escribe el token que aparece debajo.',
    },
    refused: {
      title: 'El servidor rechaza esta dirección',
      message: 'Usa la dirección que muestra al iniciarse.',
    },
    notOurs: {
      title: 'No es un servidor de reconocimiento',
      message: 'En esta dirección responde otra cosa. Revisa la dirección y el puerto.',
    },
    unreachable: {
      title: 'Sin respuesta',
      message: 'Comprueba que el servidor está en marcha y que este dispositivo está en la misma red.',
    },
  },
  otherOrigin:
    'Un navegador solo llega a un segundo servidor si el de esta página lo incluye en OTHER_SERVERS y aquel incluye esta página en ALLOWED_ORIGINS.',
  pair: {
    title: 'Vincular con un servidor',
    question: '¿Enviar aquí las fotos de tus comidas?',
    check: 'Continúa solo si es la dirección de un servidor tuyo o de confianza.',
    local: 'En tu propia red',
    internet: 'En internet, con cifrado',
    replaces: (address) => `Sustituye a ${address}.`,
    confirm: 'Vincular',
    anyway: 'Guardar de todos modos',
    done: 'Vinculado. El servidor está listo para tus fotos.',
    invalid: 'Este código de vinculación no se puede usar',
    byHand: 'Escribir la dirección',
  },
};
