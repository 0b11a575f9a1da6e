import { device } from '../platform/device';
import { openDiary } from './open-diary';

export const openAppDiary = () => openDiary(device);
