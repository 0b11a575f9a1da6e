import type { CatalogueFood, FoodCategory } from '@tracker/core/foods/catalogue-food';
import type { FoodGroup } from '@tracker/core/foods/tags';

interface GroupRule {
  category: FoodCategory;
  /** How much of a recipe must be in the group for the dish to be. */
  minShare: number;
  /** For a dish that has a table row in place of a recipe. */
  named?: RegExp;
}

const RULES: Record<FoodGroup, GroupRule> = {
  meat: {
    category: 'meat',
    minShare: 0.02,
    named:
      /\b(meat|meatball|beef|pork|chicken|ham|lamb|turkey|sausage|bacon|cheeseburger|tripe|bologna|pig|corn.dog|sloppy|frog|caldo)\b/i,
  },
  seafood: {
    category: 'seafood',
    minShare: 0.02,
    named: /\b(fish|shrimp|tuna|clam|calamari|ceviche|bisque|bouillabaisse)\b/i,
  },
  vegetables: {
    category: 'vegetable',
    minShare: 0.3,
    named: /\b(vegetables?|coleslaw|tabbouleh|minestrone)\b/i,
  },
  fruit: { category: 'fruit', minShare: 0.3 },
};

const COMPOSED: FoodCategory[] = ['dish', 'soup', 'salad', 'sandwich', 'pasta'];

/** The catalogue foods in each food group. `describe` gives a food's name together with its table row's. */
export function foodGroupsOf(foods: readonly CatalogueFood[], describe: (food: CatalogueFood) => string) {
  const byRef = new Map(foods.map((food) => [food.foodRef, food]));

  function shareIn(rule: GroupRule, food: CatalogueFood | undefined): number {
    if (!food) return 0;
    if (food.category === rule.category) return 1;
    if (food.parts)
      return food.parts.reduce((sum, part) => sum + part.share * shareIn(rule, byRef.get(part.foodRef)), 0);
    const isDish =
      (COMPOSED.includes(food.category) && food.foodRef !== 'broth') || food.foodRef === 'bolognese-sauce';
    return isDish && rule.named?.test(describe(food)) ? rule.minShare * 4 : 0;
  }

  return Object.fromEntries(
    Object.entries(RULES).map(([group, rule]) => [
      group,
      foods.filter((food) => shareIn(rule, food) >= rule.minShare).map(({ foodRef }) => foodRef),
    ]),
  );
}
