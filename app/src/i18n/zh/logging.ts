export { logging } from '../en/logging';
