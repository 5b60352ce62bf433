export { tones, type ColorName, type Tone } from './colors';
export * from './metrics';
export * from './typography';
export * from './useTheme';
