import { Parser } from "htmlparser2";
import { isSafeUrl, isUserLink } from "./links";
import {
  MAX_TEXT_LENGTH,
  PARAGRAPH_STYLE,
  type BlockStyle,
  type SpanStyle,
  type TextBlock
} from "./types";

/** The parser's time per tag grows with the depth. */
export const MAX_HTML_DEPTH = 100;

type Attributes = Record<string, string>;

/** What an open element and its ancestors mean for the text inside it. */
interface Scope {
  blockStyle: BlockStyle;
  spanStyle: SpanStyle;
  url?: string;
  isHidden?: boolean;
  /** Null in an unordered list. */
  listCounter?: { nextNumber: number } | null;
}

const SPAN_STYLES = new Map<string, SpanStyle>([
  ["b", { isBold: true }],
  ["strong", { isBold: true }],
  ["th", { isBold: true }],
  ["i", { isItalic: true }],
  ["em", { isItalic: true }],
  ["u", { isUnderlined: true }],
  ["s", { isStruckThrough: true }],
  ["del", { isStruckThrough: true }],
  ["strike", { isStruckThrough: true }],
  ["code", { isCode: true }],
  ["pre", { isCode: true }]
]);

const HIDDEN_TAGS = ["mx-reply", "script", "style", "title"];
const BLOCK_TAG_PATTERN =
  /^(p|div|h[1-6]|blockquote|pre|ul|ol|li|hr|table|tr|caption|details|summary)$/;
const ROOT_SCOPE: Scope = { blockStyle: PARAGRAPH_STYLE, spanStyle: {} };

function createScope(parent: Scope, tag: string, attributes: Attributes) {
  const blockStyle = { ...parent.blockStyle };
  const spanStyle = { ...parent.spanStyle, ...SPAN_STYLES.get(tag) };
  const scope: Scope = { ...parent, blockStyle, spanStyle };

  if (HIDDEN_TAGS.includes(tag)) scope.isHidden = true;
  if ("data-mx-spoiler" in attributes) spanStyle.isSpoiler = true;
  if (tag === "pre") blockStyle.type = "code";
  if (/^h[1-6]$/.test(tag)) blockStyle.type = "heading";
  if (tag === "blockquote") blockStyle.isQuoted = true;
  if (tag === "ul" || tag === "ol") {
    const { start = "" } = attributes;
    const nextNumber = /^\d{1,9}$/.test(start) ? Number(start) : 1;
    blockStyle.listDepth += 1;
    scope.listCounter = tag === "ol" ? { nextNumber } : null;
  }
  if (tag === "a") {
    const url = attributes.href?.trim() ?? "";
    if (isUserLink(url)) spanStyle.isMention = true;
    else if (isSafeUrl(url)) scope.url = url;
  }
  return scope;
}

function createBlockWriter() {
  const blocks: TextBlock[] = [];
  let openBlock: TextBlock | null = null;
  let listMarker: string | null = null;

  function writeText(text: string, { blockStyle, spanStyle, url }: Scope) {
    if (text === "") return;
    if (!openBlock) {
      openBlock = { ...blockStyle, listMarker, spans: [] };
      listMarker = null;
    }
    const link = url ? { url, isDisguised: text !== url } : undefined;
    openBlock.spans.push({ ...spanStyle, text, link });
  }

  /** Outside `<pre>`, a run of HTML whitespace is one space, and none starts a line. */
  function writeCollapsedText(text: string, scope: Scope) {
    const collapsedText = text.replace(/[ \t\r\n]+/g, " ");
    const followsSpace = /[ \n]$/.test(openBlock?.spans.at(-1)?.text ?? " ");
    writeText(
      followsSpace ? collapsedText.replace(/^ /, "") : collapsedText,
      scope
    );
  }

  function closeBlock() {
    const spans = openBlock?.spans ?? [];
    while (spans.at(-1)?.text.trim() === "") spans.pop();
    const lastSpan = spans.at(-1);
    if (openBlock && lastSpan) {
      lastSpan.text = lastSpan.text.trimEnd();
      blocks.push(openBlock);
    }
    openBlock = null;
  }

  function startListItem({ listCounter }: Scope) {
    listMarker = listCounter ? `${listCounter.nextNumber++}.` : "•";
  }

  return { blocks, writeText, writeCollapsedText, closeBlock, startListItem };
}

/**
 * Unknown elements contribute only their text, and an image only its description.
 * Null if `html` exceeds `MAX_TEXT_LENGTH` or `MAX_HTML_DEPTH`.
 */
export function parseHtml(html: string): TextBlock[] | null {
  if (html.length > MAX_TEXT_LENGTH) return null;
  const writer = createBlockWriter();
  const scopes: Scope[] = [];
  let isTooDeep = false;
  const getScope = () => scopes.at(-1) ?? ROOT_SCOPE;

  function openElement(tag: string, attributes: Attributes) {
    const scope = createScope(getScope(), tag, attributes);
    scopes.push(scope);
    if (scopes.length > MAX_HTML_DEPTH) {
      isTooDeep = true;
      parser.pause();
    }
    if (scope.isHidden) return;

    if (BLOCK_TAG_PATTERN.test(tag)) writer.closeBlock();
    if (tag === "li") writer.startListItem(scope);
    if (tag === "br") writer.writeText("\n", scope);
    if (tag === "img") writer.writeText(attributes.alt ?? "", scope);
    if (tag === "td" || tag === "th") writer.writeCollapsedText(" ", scope);
  }

  function addText(text: string) {
    const scope = getScope();
    if (scope.isHidden) return;
    if (scope.blockStyle.type === "code") writer.writeText(text, scope);
    else writer.writeCollapsedText(text, scope);
  }

  function closeElement(tag: string) {
    const scope = scopes.pop();
    if (!scope?.isHidden && BLOCK_TAG_PATTERN.test(tag)) writer.closeBlock();
  }

  const parser = new Parser({
    onopentag: openElement,
    ontext: addText,
    onclosetag: closeElement
  });
  parser.end(html);
  writer.closeBlock();
  return isTooDeep ? null : writer.blocks;
}
