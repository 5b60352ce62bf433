import { delimiter, join } from 'node:path';

/** Every place where PATH would look for programs of these names. */
export const onPath = (names: string[]) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => names.map(name => join(folder, name)));
