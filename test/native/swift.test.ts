import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import {
  listProjectFiles,
  readProjectFile
} from "../phone-project/project-files";

registerDynamicLanguage({ swift });

/** The parser recovers from a missing token by inserting a zero-width node, not an ERROR node. */
function findErrorLines(node: SgNode): number[] {
  const { start, end } = node.range();
  if (node.kind() === "ERROR" || start.index === end.index)
    return [start.line + 1];
  return node.children().flatMap(findErrorLines);
}

const parseSwift = (source: string) => parse("swift", source).root();

test.each(listProjectFiles(/\.swift$/))("%s has no syntax error", filePath => {
  expect(findErrorLines(parseSwift(readProjectFile(filePath)))).toEqual([]);
});

test.each(["class Unclosed {", "let sum = add(1, 2", "let = = 1"])(
  "reports the syntax error in `%s`",
  source => {
    expect(findErrorLines(parseSwift(source))).toContain(1);
  }
);
