/** Undoes what keyboards and pasting add: full-width forms, direction marks and outer spaces. */
export const plainText = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

// Letters that Unicode does not split into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** The form in which names are searched: no case, no accents, single spaces. */
export const searchForm = (text: string) =>
  plainText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđðþħıς’]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .normalize('NFC');
