/** Catalogue foods that most people log, the commonest first. They win near ties in search. */
export const STAPLES = `
  egg banana chicken-breast rice apple oatmeal toast greek-yogurt bread pasta salad avocado cheese salmon
  potato broccoli almonds peanut-butter chicken beef yogurt orange strawberries blueberries grapes tomato carrot
  cucumber oats butter olive-oil ham bacon hummus sandwich pizza french-fries chocolate ice-cream croissant
  coffee tea milk coffee-with-milk latte cappuccino orange-juice green-tea cola diet-cola smoothie protein-shake
  oat-milk sparkling-water beer red-wine white-wine water
`
  .trim()
  .split(/\s+/);
