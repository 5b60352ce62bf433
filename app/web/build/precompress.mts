import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes compressed copies of each script and style sheet, which the server sends as they are. */
export const precompress = (): Plugin => ({
  name: 'precompress',
  async writeBundle({ dir = '' }, bundle) {
    const files = Object.values(bundle).filter(({ fileName }) =>
      /\.(js|css)$/.test(fileName),
    );
    await Promise.all(
      files.flatMap(file =>
        Object.entries(ENCODERS).map(async ([suffix, encode]) =>
          writeFile(
            join(dir, `${file.fileName}.${suffix}`),
            await encode(file.type === 'chunk' ? file.code : file.source),
          ),
        ),
      ),
    );
  },
});
