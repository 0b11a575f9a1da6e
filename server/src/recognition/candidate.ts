import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import type { Candidate } from '@tracker/core/recognition/contract';

/** One usual serving of a catalogue food. */
export const servingOf = ({
  name,
  foodRef,
  per100g,
  servingGrams,
  gramsPerMl,
}: CatalogueFood): Candidate => ({
  name,
  foodRef,
  per100g,
  grams: servingGrams,
  ...(gramsPerMl && { volumeMl: Math.round(servingGrams / gramsPerMl) }),
});
