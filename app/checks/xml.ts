import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { read } from './project';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** The file's text, once it is known to be well formed. Parsers forgive what builds do not. */
export function readXml(file: string): string {
  const text = read(file);
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) {
    throw new Error(`${file}:${verdict.err.line}: ${verdict.err.msg}`);
  }
  return text;
}

/** Attributes are strings, and children are arrays even where there is one. */
export const parseXml = <Shape>(file: string): Shape =>
  parser.parse(readXml(file));
