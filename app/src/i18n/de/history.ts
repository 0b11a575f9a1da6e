import type { history as english } from '../en/history';

export const history: typeof english = {
  period: 'Zeitraum',
  lastDays: (days) => `${days} Tage`,
  average: (amount) => `${amount} pro Tag`,
  nothingLogged: 'Keine Einträge',
  chart: (name, values) => `${name} pro Tag: ${values}`,
  days: 'Tage',
  chartNote:
    'Der Schnitt gilt für Tage mit Einträgen. Die gestrichelte Linie ist das Ziel des jeweiligen Tages.',
  kcalMet: 'Kalorienziel erreicht',
  waterMet: 'Wasserziel erreicht',
  emptyTitle: 'Noch keine Tage',
  emptyMessage: 'Hier erscheint jeder Tag, an dem du eine Mahlzeit oder ein Getränk einträgst.',
  goToToday: 'Zu Heute',
  goToDate: 'Zu einem Datum',
  open: 'Öffnen',
};
