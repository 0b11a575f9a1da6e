import type { history as english } from '../en/history';

export const history: typeof english = {
  period: 'Periodo',
  lastDays: (days) => `${days} días`,
  average: (amount) => `${amount} al día`,
  nothingLogged: 'Sin registros',
  chart: (name, values) => `${name} por día: ${values}`,
  days: 'Días',
  chartNote: 'Las medias son de los días con registros. La línea discontinua es el objetivo de cada día.',
  kcalMet: 'Objetivo de calorías cumplido',
  waterMet: 'Objetivo de agua cumplido',
  emptyTitle: 'Aún no hay días',
  emptyMessage: 'Aquí aparece cada día en que registras una comida o una bebida.',
  goToToday: 'Ir a Hoy',
  goToDate: 'Ir a una fecha',
  open: 'Abrir',
};
