import type { packages as english } from '../en/packages';

export const packages: typeof english = {
  title: 'Producto',
  unnamed: 'Alimento envasado',
  unnamedWithCode: (lastDigits) => `Producto ${lastDigits}`,
  amount: 'Cantidad',
  servings: (shown, count, amount) => `${shown} ${count === 1 ? 'ración' : 'raciones'} · ${amount}`,
  per100: (kcal, unit) => `${kcal} por 100 ${unit}`,
  editValues: 'Editar valores',
  logged: (name) => `Registrado: ${name}`,
  sources: {
    label: 'Leído de la etiqueta. La energía cuadra con los macros.',
    openFoodFacts: 'De Open Food Facts, bajo la Open Database License.',
  },
  check: {
    title: 'Revisa los valores',
    notice: (fields) => `Compara con el envase: ${fields.join(', ')}.`,
    field: 'Revísalo',
    unread: 'No se leyó',
    next: 'Continuar',
  },
  unknown: {
    title: 'Producto nuevo',
    message: 'Fotografía su etiqueta nutricional una vez y quedará guardado para la próxima.',
    code: (digits) => `Código de barras ${digits}`,
    photographLabel: 'Fotografiar la etiqueta',
    typeValues: 'Escribir los valores',
    lookUp: 'Buscar en Open Food Facts',
    lookUpDetail: 'Envía este código de barras a openfoodfacts.org.',
    lookingUp: 'Consultando Open Food Facts',
    outcomes: {
      unknown: 'Open Food Facts no conoce este código de barras.',
      busy: 'Open Food Facts está ocupado. Inténtalo de nuevo en un minuto.',
      unreachable: 'No se pudo conectar con Open Food Facts. Comprueba tu conexión.',
    },
  },
  unread: {
    labelTitle: 'No se pudo leer la etiqueta',
    label: 'Llena el encuadre con la tabla nutricional y evita los reflejos, o escribe los valores.',
    noOcr: 'Este servidor no está preparado para leer etiquetas. Puedes escribir los valores.',
    barcodeTitle: 'No se pudo leer el código de barras',
    barcode: 'Haz otra foto o escribe los dígitos que hay bajo las barras.',
    digits: 'Dígitos del código de barras',
    wrongDigits: 'Estos dígitos no forman un código de barras válido. Compáralos con el envase.',
    retake: 'Hacer otra foto',
  },
};
