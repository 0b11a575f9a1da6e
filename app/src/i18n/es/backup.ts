export { backup } from '../en/backup';
