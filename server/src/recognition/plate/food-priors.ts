import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';

const refs = (list: string) => new Set(list.trim().split(/\s+/));

// Both lists are model-written from general knowledge of what people eat.
export const EVERYDAY_FOODS = refs(`
  curry fried-rice stir-fry dumplings sushi sushi-rolls water coffee cappuccino latte tea milk smoothie
  orange-juice cola beer red-wine white-wine stew tacos burrito rice pasta noodles oatmeal cereal-with-milk
  pancakes waffles bread whole-wheat-bread toast bread-roll chicken chicken-breast grilled-chicken
  roast-chicken fried-chicken chicken-wings beef steak pork bacon ham sausage fish salmon shrimp egg
  boiled-egg fried-egg scrambled-eggs omelette cheese yogurt pasta-with-tomato-sauce spaghetti-bolognese
  macaroni-and-cheese lasagna fried-noodles apple banana orange mandarin grapes berries strawberries
  blueberries pear peach watermelon pineapple mango kiwi avocado fruit-salad salad-greens spinach broccoli
  carrot tomato cherry-tomatoes cucumber bell-pepper green-beans corn mixed-vegetables potato
  roasted-potatoes mashed-potatoes french-fries sweet-potato tofu almonds salad caesar-salad soup
  vegetable-soup chicken-soup ramen noodle-soup sandwich hamburger cheeseburger hot-dog wrap pizza
  pepperoni-pizza cake chocolate-cake cheesecake muffin apple-pie croissant donut cookie
  chocolate-chip-cookie ice-cream chocolate potato-chips
`);

export const COMMON_FOODS = refs(`
  butter-chicken chicken-tikka-masala vegetable-curry chana-masala thai-green-curry thai-red-curry
  japanese-curry dal biryani dosa idli samosa chicken-fried-rice beef-stir-fry tofu-stir-fry
  beef-and-broccoli kung-pao-chicken sweet-and-sour-pork orange-chicken mapo-tofu braised-pork-belly
  tomato-and-egg-stir-fry hot-pot gyoza bao spring-rolls summer-rolls california-roll sashimi tempura
  teriyaki-chicken rice-bowl bento bibimbap bulgogi sparkling-water espresso coffee-with-milk iced-coffee
  iced-latte green-tea herbal-tea tea-with-milk iced-tea bubble-tea hot-chocolate milkshake protein-shake
  berry-smoothie green-smoothie juice apple-juice lemonade energy-drink wine sparkling-wine whiskey cocktail
  full-breakfast bacon-and-eggs fish-and-chips roast-dinner shepherds-pie meat-pie chili-con-carne
  casserole risotto chicken-parmesan paella burrito-bowl quesadilla enchiladas fajitas
  nachos empanadas brown-rice basmati-rice rice-and-beans quinoa couscous spaghetti oatmeal-with-fruit
  overnight-oats breakfast-cereal corn-flakes granola muesli congee acai-bowl crepes french-toast
  white-bread multigrain-bread sourdough-bread rye-bread buttered-toast baguette garlic-bread bagel
  pita-bread naan chapati tortilla mantou chicken-thigh chicken-drumstick shredded-chicken chicken-skewers
  chicken-nuggets chicken-tenders turkey roast-beef ground-beef meatballs meatloaf schnitzel pork-chop
  roast-pork pulled-pork pork-ribs salami lamb-chops grilled-fish fried-fish grilled-salmon smoked-salmon
  tuna mussels oysters scallops fried-calamari poached-egg egg-whites eggs-benedict quiche cheddar
  mozzarella cottage-cheese greek-yogurt fruit-yogurt yogurt-parfait yogurt-with-berries
  spaghetti-and-meatballs carbonara fettuccine-alfredo pesto-pasta chicken-pasta seafood-pasta pasta-bake
  ravioli gnocchi pad-thai green-apple apple-slices banana-slices orange-slices grapefruit lemon raspberries
  blackberries cherries nectarine plum apricot melon cantaloupe honeydew-melon papaya pomegranate raisins
  dates lettuce arugula kale bok-choy cabbage kimchi cauliflower brussels-sprouts baby-carrots
  cooked-carrots tomato-slices red-pepper onion celery asparagus peas corn-on-the-cob zucchini eggplant
  pumpkin butternut-squash mushrooms beets olives pickles roasted-vegetables stir-fried-vegetables
  baked-potato hash-browns potato-wedges sweet-potato-fries onion-rings beans black-beans baked-beans
  chickpeas lentils edamame hummus guacamole falafel mixed-nuts walnuts cashews peanuts pistachios
  chicken-caesar-salad greek-salad grilled-chicken-salad caprese-salad cucumber-salad coleslaw potato-salad
  pasta-salad tuna-salad chicken-salad poke-bowl chicken-noodle-soup tomato-soup mushroom-soup pumpkin-soup
  lentil-soup miso-soup instant-noodles pho ham-and-cheese-sandwich turkey-sandwich tuna-sandwich
  club-sandwich peanut-butter-and-jelly-sandwich grilled-cheese-sandwich panini sub-sandwich
  breakfast-sandwich avocado-toast peanut-butter-toast toast-with-jam bruschetta chicken-burger shawarma
  doner-kebab margherita-pizza vegetable-pizza meat-pizza carrot-cake sponge-cake cupcake blueberry-muffin
  banana-bread brownie pie fruit-tart pain-au-chocolat danish-pastry cinnamon-roll sweet-bun scone churros
  macarons vanilla-ice-cream chocolate-ice-cream ice-cream-cone frozen-yogurt tiramisu creme-brulee baklava
  dark-chocolate chocolate-bar candy tortilla-chips popcorn pretzels crackers rice-cakes granola-bar
  protein-bar
`);

/** Log odds that a photo shows this food, against a rare dish: an everyday food is twenty times as likely. */
export function priorOf({ foodRef, role }: CatalogueFood) {
  if (EVERYDAY_FOODS.has(foodRef)) return 3;
  if (COMMON_FOODS.has(foodRef)) return 1.5;
  return role === 'condiment' ? -1.5 : 0;
}
