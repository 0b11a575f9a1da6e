export { server } from '../en/server';
