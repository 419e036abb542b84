import { strFromU8, type Unzipped } from 'fflate';
import { type HTMLElement, parse } from 'node-html-parser';

export function readPartTexts(parts: Unzipped, pathPattern: RegExp): string[] {
  return Object.entries(parts)
    .filter(([path]) => pathPattern.test(path))
    .map(([, content]) => strFromU8(content));
}

/** Matches `localName` under any namespace prefix, because each office suite chooses its own. */
export function listElements(root: HTMLElement, localName: string): HTMLElement[] {
  return root
    .getElementsByTagName('*')
    .filter(({ rawTagName }) => rawTagName.split(':').at(-1) === localName);
}

export function listPartElements(
  parts: Unzipped,
  pathPattern: RegExp,
  localName: string,
): HTMLElement[] {
  return readPartTexts(parts, pathPattern).flatMap(xml => listElements(parse(xml), localName));
}
