// The real AppState runs over the fake phone's native module.
jest.dontMock('react-native/Libraries/AppState/AppState');

// A phone's timers end with its process. Node's would outlive the tests.
const timers: NodeJS.Timeout[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(start, _, args) {
    timers.push(Reflect.apply(start, globalThis, args));
    return timers.at(-1);
  },
});
afterAll(() => timers.forEach(timer => clearTimeout(timer)));

// Libraries must get by without the parts of Intl that Hermes lacks.
for (const part of [
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[part];
}
