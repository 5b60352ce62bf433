/** Compiled in by babel.config.js. */
declare module '@env' {
  export const SERVER_URL: string | undefined;
}
