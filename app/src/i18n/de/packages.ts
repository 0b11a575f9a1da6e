export { packages } from '../en/packages';
