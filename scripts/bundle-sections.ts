import { readFileSync } from "node:fs";

export interface BundleSection {
  sourcePath: string;
  code: string;
}

/** Metro writes an index map, with one section per module or polyfill. */
interface IndexMap {
  sections: { offset: { line: number }; map: { sources: string[] } }[];
}

/** Splits the bundle by its source map, which is at `${bundlePath}.map`. */
export function readBundleSections(bundlePath: string): BundleSection[] {
  const lines = readFileSync(bundlePath, "utf8").split("\n");
  const { sections }: IndexMap = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8")
  );
  return sections.flatMap(({ offset, map }, index) => {
    const endLine = sections[index + 1]?.offset.line;
    const code = lines.slice(offset.line, endLine).join("\n");
    return map.sources.map(sourcePath => ({ sourcePath, code }));
  });
}
