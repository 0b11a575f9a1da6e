import type { body as english } from '../en/body';

export const body: typeof english = {
  weight: {
    title: 'Gewicht',
    log: 'Gewicht eintragen',
    trend: 'Trend',
    trendNote: 'Der Trend gleicht tägliche Schwankungen aus.',
    entries: 'Messungen',
    more: 'Frühere zeigen',
    remove: (date) => `Gewicht vom ${date} entfernen`,
    removed: 'Gewicht entfernt',
    emptyTitle: 'Noch keine Messungen',
    emptyMessage: 'Wieg dich ab und zu, um deinen Trend und deinen wirklichen Energieverbrauch zu sehen.',
  },
  energy: {
    title: 'Dein Energieverbrauch',
    perDay: (kcal) => `${kcal} pro Tag`,
    basis: (days, change) =>
      `Aus ${days} erfassten Tagen und einer Gewichtsänderung von ${change} pro Woche.`,
    needs: (days, weighIns) =>
      `Eine Schätzung braucht ${days} vollständig erfasste Tage und ${weighIns} Messungen, verteilt über mindestens zwei der letzten vier Wochen.`,
    progress: (days, weighIns) => `Erfasste Tage bisher: ${days}. Messungen: ${weighIns}.`,
    apply: (kcal) => `Mein Ziel auf ${kcal} setzen`,
    matches: 'Dein Ziel passt bereits dazu.',
  },
  calculator: {
    title: 'Meine Ziele berechnen',
    sex: 'Geschlecht',
    sexes: { female: 'Weiblich', male: 'Männlich', unstated: 'Keine Angabe' },
    age: 'Alter',
    years: 'Jahre',
    height: 'Größe',
    heightUnit: { kg: 'cm', lb: 'in' },
    units: 'Einheiten',
    activity: 'Aktivität',
    activities: { sitting: 'Gering', light: 'Leicht', active: 'Aktiv', athlete: 'Intensiv' },
    activityDetail: {
      sitting: 'Meist sitzend, wenig Bewegung',
      light: 'Spaziergänge oder Sport an 1 bis 3 Tagen pro Woche',
      active: 'Sport an 3 bis 5 Tagen pro Woche',
      athlete: 'Hartes Training oder körperliche Arbeit an den meisten Tagen',
    },
    aim: 'Ziel',
    aims: { lose: 'Abnehmen', maintain: 'Halten', gain: 'Zunehmen' },
    result: 'Deine Tagesziele',
    noDeficit: 'Dein Gewicht ist für deine Größe schon niedrig, daher halten diese Ziele es.',
    caveat:
      'Eine Schätzung für gesunde Erwachsene. Hol dir bei Schwangerschaft oder Erkrankung ärztlichen Rat.',
    use: 'Diese Ziele übernehmen',
  },
};
