import { ProductScreen } from '../../features/product/product-screen';
import type { Screens } from '../routes';

export const packagesScreens: Screens = { Product: { component: ProductScreen, modal: true } };
