import { DishScreen } from '../../features/dishes/dish-screen';
import { CustomFoodScreen } from '../../features/food-search/custom-food-screen';
import { FoodSearchScreen } from '../../features/food-search/food-search-screen';
import { MyFoodsScreen } from '../../features/food-search/my-foods-screen';
import { PickFoodsScreen } from '../../features/food-search/pick-foods-screen';
import { RecipeScreen } from '../../features/food-search/recipe-screen';
import type { Screens } from '../routes';

export const loggingScreens: Screens = {
  FoodSearch: { component: FoodSearchScreen, modal: true },
  PickFoods: { component: PickFoodsScreen, modal: true },
  CustomFood: { component: CustomFoodScreen, modal: true },
  Recipe: { component: RecipeScreen, modal: true },
  Dish: { component: DishScreen },
  MyFoods: { component: MyFoodsScreen },
};
