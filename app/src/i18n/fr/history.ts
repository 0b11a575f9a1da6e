import type { history as english } from '../en/history';

export const history: typeof english = {
  period: 'Période',
  lastDays: (days) => `${days} jours`,
  average: (amount) => `${amount} par jour`,
  nothingLogged: 'Aucune saisie',
  chart: (name, values) => `${name} par jour : ${values}`,
  days: 'Jours',
  chartNote:
    'Les moyennes portent sur les jours renseignés. Les pointillés marquent l’objectif de chaque jour.',
  kcalMet: 'Objectif de calories atteint',
  waterMet: 'Objectif d’eau atteint',
  emptyTitle: 'Aucun jour pour l’instant',
  emptyMessage: 'Chaque jour où vous notez un repas ou une boisson apparaît ici.',
  goToToday: 'Aller à Aujourd’hui',
  goToDate: 'Aller à une date',
  open: 'Ouvrir',
};
