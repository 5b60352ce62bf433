import { Platform } from 'react-native';
import type { WakeReason } from '../../types';
import { createRelay } from '../relay';

export const wakes = createRelay<WakeReason>();

/**
 * Whether Android is running the app with no activity. The libraries then work from their saved
 * settings and call headless tasks instead of listeners.
 */
export const headless = { current: Platform.OS === 'android' };
