import fc from 'fast-check';
import { PLACE_INDEX_FILE } from '../packageFiles';
import { openPlaceIndex } from './placeIndex';
import { searchPlaces } from './search';

const index = openPlaceIndex(PLACE_INDEX_FILE);
const search = (query: string) => searchPlaces(index, query);
const labels = (query: string) => search(query).map(place => place.label);

describe('a town is found', () => {
  test.each([
    ['by a prefix', 'san fran', 'San Francisco, California, United States'],
    ['in any case', 'PARIS', 'Paris, Île-de-France, France'],
    ['without its accents', 'sao paulo', 'São Paulo, São Paulo, Brazil'],
    ['with split accents', 'Mu\u0308nchen', 'Munich, Bavaria, Germany'],
    ['without its letters', 'lodz', expect.stringMatching(/^Łódź, .*Poland$/)],
    ['in Japanese', '東京', 'Tokyo, Tokyo, Japan'],
    ['in Cyrillic', 'москва', 'Moscow, Moscow, Russia'],
    ['in Arabic', 'القاهرة', expect.stringMatching(/^Cairo, .*Egypt$/)],
    ['without hyphens', 'aix en provence', expect.stringMatching(/^Aix-en-/)],
    [
      'with Saint spelled out',
      'saint louis, us',
      expect.stringMatching(/Missouri/),
    ],
    ['in a region', 'Paris, Texas', 'Paris, Texas, United States'],
    ['with no comma', 'paris texas', 'Paris, Texas, United States'],
    ['in a country', 'London, Canada', 'London, Ontario, Canada'],
    ['in a half-typed area', 'London, Ont', 'London, Ontario, Canada'],
    ["by a state's code", 'Jackson, MI', 'Jackson, Michigan, United States'],
    [
      "by a country's own name",
      'Cordoba, España',
      expect.stringMatching(/Spain$/),
    ],
    [
      'in an address',
      '10 High Street, Oxford OX1 4AP, UK',
      'Oxford, England, United Kingdom',
    ],
  ])('%s', (_how, query, label) => {
    expect(labels(query)[0]).toEqual(label);
  });

  test('with its position', () => {
    expect(search('Paris')[0]).toMatchObject({
      latitude: expect.closeTo(48.85, 1),
      longitude: expect.closeTo(2.35, 1),
    });
  });

  test('by the label that it was shown with', () => {
    const shown = ['springfield', 'st', 'victoria', 'wash'].flatMap(labels);
    expect(shown).toHaveLength(32);
    for (const label of shown) {
      expect(labels(label)).toContain(label);
    }
  });
});

describe('ranking', () => {
  test('a whole name outranks a larger town that only starts with it', () => {
    expect(labels('Wells')[0]).toMatch(/^Wells,/);
    expect(labels('Mexico, Missouri')[0]).toMatch(/^Mexico, Missouri/);
    expect(labels('Birmingham')[0]).toMatch(/England/);
  });

  test("a town's own name outranks a larger town's other name", () => {
    expect(labels('par')[0]).toMatch(/^Paris, /);
    expect(labels('Victoria').slice(0, 2).join()).toMatch(/British Columbia/);
  });

  test('a capital is still first under its native name', () => {
    expect(labels('Roma')[0]).toBe('Rome, Lazio, Italy');
  });
});

describe('coordinates', () => {
  test.each([
    '51.5, -0.125',
    '51.5 −0.125',
    '(51.5,-0.125)',
    '51,5; -0,125',
    '51,5, -0,125',
    '51.5° N, 0.125° W',
    `51°30'00.0"N 0°07'30.0"W`,
    '51° 30′ N 0° 7′ 30″ W',
    '５１.５，-０.１２５',
  ])('%s is read as a point', typed => {
    expect(search(typed)).toEqual([
      { label: '51.5, -0.125', latitude: 51.5, longitude: -0.125 },
    ]);
  });

  test('text that reads in two ways gives both', () => {
    expect(labels('1,2,3')).toEqual(['1, 2.3', '1.2, 3']);
  });

  test('any point on the globe comes back as it was pasted', () => {
    const degrees = (max: number) =>
      fc.integer({ min: -max * 1e5, max: max * 1e5 }).map(n => n / 1e5);
    fc.assert(
      fc.property(degrees(90), degrees(180), (latitude, longitude) => {
        expect(search(`${latitude}, ${longitude}`)).toMatchObject([
          { latitude, longitude },
        ]);
      }),
      { seed: 1 },
    );
  });
});

test.each(['91.5, 10.5', '%', '_', ',', 'zzzzqq', 'Paris, Japan'])(
  '%s finds nothing',
  query => {
    expect(search(query)).toEqual([]);
  },
);
