import { CaptureScreen } from '../../features/capture/capture-screen';
import { MealEditorScreen } from '../../features/meal-editor/meal-editor-screen';
import { ReviewScreen } from '../../features/review/review-screen';
import type { Screens } from '../routes';

export const photoScreens: Screens = {
  Capture: { component: CaptureScreen, modal: true },
  Review: { component: ReviewScreen, modal: true },
  MealEditor: { component: MealEditorScreen, modal: true },
};
