import type { body as english } from '../en/body';

export const body: typeof english = {
  weight: {
    title: 'Poids',
    log: 'Noter mon poids',
    trend: 'Tendance',
    trendNote: 'La tendance lisse les écarts d’un jour à l’autre.',
    entries: 'Pesées',
    more: 'Voir les précédentes',
    remove: (date) => `Retirer la pesée du ${date}`,
    removed: 'Pesée retirée',
    emptyTitle: 'Aucune pesée',
    emptyMessage: 'Pesez-vous de temps en temps pour voir votre tendance et votre dépense réelle.',
  },
  energy: {
    title: 'Votre dépense d’énergie',
    perDay: (kcal) => `${kcal} par jour`,
    basis: (days, change) => `D’après ${days} jours renseignés et une variation de ${change} par semaine.`,
    needs: (days, weighIns) =>
      `Il faut ${days} jours complets et ${weighIns} pesées, répartis sur au moins deux des quatre dernières semaines.`,
    progress: (days, weighIns) => `Jours renseignés : ${days}. Pesées : ${weighIns}.`,
    apply: (kcal) => `Fixer mon objectif à ${kcal}`,
    matches: 'Votre objectif y correspond déjà.',
  },
  calculator: {
    title: 'Calculer mes objectifs',
    sex: 'Sexe',
    sexes: { female: 'Femme', male: 'Homme', unstated: 'Non précisé' },
    age: 'Âge',
    years: 'ans',
    height: 'Taille',
    heightUnit: { kg: 'cm', lb: 'in' },
    units: 'Unités',
    activity: 'Activité',
    activities: { sitting: 'Faible', light: 'Légère', active: 'Active', athlete: 'Intense' },
    activityDetail: {
      sitting: 'Surtout assis, peu d’exercice',
      light: 'Marche, ou sport 1 à 3 jours par semaine',
      active: 'Sport 3 à 5 jours par semaine',
      athlete: 'Sport intense ou travail physique presque chaque jour',
    },
    aim: 'But',
    aims: { lose: 'Perdre', maintain: 'Maintenir', gain: 'Prendre' },
    result: 'Vos objectifs quotidiens',
    noDeficit: 'Votre poids est déjà bas pour votre taille : ces objectifs le maintiennent.',
    caveat:
      'Une estimation pour adultes en bonne santé. En cas de grossesse ou de maladie, consultez votre médecin.',
    use: 'Utiliser ces objectifs',
  },
};
