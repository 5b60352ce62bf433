import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, normalize } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const { resolve } = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = resolve(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
const FONT = resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`);
const FONT_FACE = 'virtual:icon-font';

async function glyphsNamedIn(sourceDir: string) {
  const files = await readdir(sourceDir, { recursive: true });
  const sources = await Promise.all(
    files
      .filter(file => /\.tsx?$/.test(file))
      .map(file => readFile(join(sourceDir, file), 'utf8')),
  );
  const quoted = new Set(sources.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const glyphs: Record<string, number> = JSON.parse(
    await readFile(GLYPH_MAP, 'utf8'),
  );
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => quoted.has(name)),
  );
}

/** Cuts the 1.3 MB icon font, and its list of names, to the icons that the source quotes. */
export function iconSubset(sourceDir: string): Plugin {
  let glyphs: Record<string, number>;
  return {
    name: 'icon-subset',
    enforce: 'pre',
    async buildStart() {
      glyphs = await glyphsNamedIn(sourceDir);
    },
    resolveId: id => (id === FONT_FACE ? id : null),
    async load(id) {
      if (normalize(id) === GLYPH_MAP) {
        return JSON.stringify(glyphs);
      }
      if (id !== FONT_FACE) {
        return null;
      }
      const font = await subsetFont(
        await readFile(FONT),
        String.fromCodePoint(...Object.values(glyphs)),
        { targetFormat: 'woff2' },
      );
      const asset = this.emitFile({
        type: 'asset',
        name: 'icons.woff2',
        source: font,
      });
      const url = this.environment.config.base + this.getFileName(asset);
      return `document.fonts.add(new FontFace('MaterialDesignIcons', 'url(${url})'));`;
    },
  };
}
