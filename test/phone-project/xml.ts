import { DOMParser } from "@xmldom/xmldom";
import { readProjectFile } from "./project-files";

export function parseXml(filePath: string): Document {
  const parser = new DOMParser({
    errorHandler(level: string, message: string) {
      throw new Error(`${filePath} has an XML ${level}: ${message}`);
    }
  });
  return parser.parseFromString(readProjectFile(filePath), "text/xml");
}

export function findElements(
  parent: Document | Element,
  tagName: string
): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function findAttributes(
  parent: Document | Element,
  tagName: string,
  attributeName: string
) {
  return findElements(parent, tagName).map(element =>
    element.getAttribute(attributeName)
  );
}
