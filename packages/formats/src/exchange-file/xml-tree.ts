import { ok } from 'neverthrow';
import { SaxesParser } from 'saxes';

import { decodeTextInSteps } from './decode-text';
import { rejectFile } from './exchange-file-error';
import type { ParseSteps } from './parse-steps';

/** Bounds the recursion of `findDescendants`. */
const MAX_DEPTH = 200;

/** Shared, because an empty dictionary for each element doubles the memory. */
const NO_ATTRIBUTES = {};

export interface XmlElement {
  /** The local name: programs disagree on prefixes, and omit declarations. */
  readonly name: string;
  readonly attributes: Readonly<Record<string, string>>;
  readonly children: XmlElement[];
  text: string;
}

/** Receives each complete element. Returns `true` to keep it out of the tree. */
export type ElementConsumer = (
  element: XmlElement,
  parent: XmlElement
) => boolean;

/** Parses `bytes` into the root element. Expands no DTD entity. */
export function* parseXmlInSteps(
  bytes: Uint8Array,
  consumeElement: ElementConsumer
): ParseSteps<XmlElement> {
  const { parser, roots } = createTreeParser(consumeElement);
  let hasStarted = false;

  try {
    const decoded = yield* decodeTextInSteps(bytes, (text) => {
      // XML forbids the blank lines that often precede the declaration.
      parser.write(hasStarted ? text : text.trimStart());
      hasStarted = true;
    });
    return decoded.andThen(() => {
      parser.close();
      return roots[0] ? ok(roots[0]) : rejectFile('unknown-format');
    });
  } catch {
    return rejectFile('invalid-xml', parser.line);
  }
}

function createTreeParser(consumeElement: ElementConsumer): {
  parser: SaxesParser;
  roots: XmlElement[];
} {
  const parser = new SaxesParser();
  const roots: XmlElement[] = [];
  const openElements: XmlElement[] = [];

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element !== undefined) element.text += text;
  }

  function closeElement(): void {
    const element = openElements.pop();
    const parent = openElements.at(-1);
    if (element === undefined) return;

    if (parent === undefined) roots.push(element);
    else if (!consumeElement(element, parent)) parent.children.push(element);
  }

  parser.on('opentag', ({ name, attributes }) => {
    if (openElements.length === MAX_DEPTH) parser.fail('nesting is too deep');
    openElements.push({
      name: name.slice(name.indexOf(':') + 1),
      attributes:
        Object.keys(attributes).length > 0 ? attributes : NO_ATTRIBUTES,
      children: [],
      text: '',
    });
  });
  parser.on('closetag', closeElement);
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  return { parser, roots };
}

export function findChild(
  parent: XmlElement | undefined,
  name: string
): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

export function findChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name);
}

/** Returns the trimmed text of the first child `name`, or an empty string. */
export function getChildText(
  parent: XmlElement | undefined,
  name: string
): string {
  return findChild(parent, name)?.text.trim() ?? '';
}

/** Returns the outermost descendants with one of `names`, in document order. */
export function findDescendants(
  ancestor: XmlElement | undefined,
  names: readonly string[]
): XmlElement[] {
  return (ancestor?.children ?? []).flatMap((child) =>
    names.includes(child.name) ? child : findDescendants(child, names)
  );
}
