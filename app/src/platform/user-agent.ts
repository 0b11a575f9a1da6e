import Constants from 'expo-constants';
import { Platform } from 'react-native';

const agent = `AiFoodWaterTracker/${Constants.expoConfig?.version ?? '0'} (${Platform.OS})`;

/** A browser does not let a page set User-Agent. */
export const USER_AGENT_HEADERS = { [Platform.OS === 'web' ? 'X-User-Agent' : 'User-Agent']: agent };
