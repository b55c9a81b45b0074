import { readFileSync } from "node:fs";
import path from "node:path";
import plist from "@expo/plist";
import { XMLParser } from "fast-xml-parser";

/** An Android XML element: attributes are `@name`, without their namespace, and children are arrays. */
export type XmlElement = Partial<Record<`@${string}`, string>>;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export function readXmlFile(...pathSegments: string[]): XmlElement {
  return xmlParser.parse(readFileSync(path.join(...pathSegments)));
}

/** Lists the elements that `tagNames` lead to, from `parent` down. */
export function listElements(parent: XmlElement, ...tagNames: string[]): XmlElement[] {
  let elements = [parent];
  for (const tagName of tagNames) {
    elements = elements.flatMap(
      (element) => (element as Partial<Record<string, XmlElement[]>>)[tagName] ?? [],
    );
  }
  return elements;
}

export function readPlistFile(...pathSegments: string[]): Record<string, unknown> {
  return plist.parse(readFileSync(path.join(...pathSegments), "utf8"));
}
