import { mkdirSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { PLACE_INDEX_FILE } from '../packageFiles';
import { readTowns } from './geoNames';
import { writeIndex } from './writeIndex';

mkdirSync(dirname(PLACE_INDEX_FILE), { recursive: true });
rmSync(PLACE_INDEX_FILE, { force: true });
writeIndex(readTowns(), PLACE_INDEX_FILE);
