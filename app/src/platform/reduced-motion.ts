import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** The system's setting; true until it has answered. */
export const useReducedMotion = create<boolean>(() => true);

const follow = (reduced: boolean) => useReducedMotion.setState(reduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
