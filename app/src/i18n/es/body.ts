export { body } from '../en/body';
