import { MAX_HTML_DEPTH } from "./parse-html";
import { listLinks, parseRichText } from "./parse-rich-text";

function createSource(html: string) {
  return {
    body: "Plain text",
    content: { format: "org.matrix.custom.html", formatted_body: html }
  };
}

const parseBlocks = (html: string) => parseRichText(createSource(html));

const parseTexts = (html: string) =>
  parseBlocks(html).map(({ spans }) => spans.map(span => span.text).join(""));

test("nested elements combine their styles", () => {
  expect(parseBlocks("a <b>b <i>c</i></b>")[0]?.spans).toEqual([
    { text: "a " },
    { text: "b ", isBold: true },
    { text: "c", isBold: true, isItalic: true }
  ]);
});

test.each([
  ["<p>One</p>\n<p> Two  <br> three </p>", ["One", "Two \nthree"]],
  ["<pre><code>if a:\n  b\n</code></pre>", ["if a:\n  b"]],
  ["Fish &amp; chips &lt;3", ["Fish & chips <3"]],
  ["<mx-reply><blockquote>Quoted</blockquote></mx-reply>Yes", ["Yes"]],
  ["<script>alert(1)</script><marquee>Hi</marquee>", ["Hi"]],
  ['<img src="https://example.org/pixel" alt=":cat:">', [":cat:"]],
  ["<table><tr><td>a</td><td>b</td></tr><tr><td>c</table>", ["a b", "c"]],
  ["<style></style>", ["Plain text"]]
])("%j reads as %j", (html, expectedTexts) => {
  expect(parseTexts(html)).toEqual(expectedTexts);
});

test("a nested list does not interrupt the numbering", () => {
  const blocks = parseBlocks(
    '<ol start="3"><li>a<ul><li>b</li></ul></li><li><p>c</p></li></ol>'
  );

  expect(blocks.map(block => [block.listMarker, block.listDepth])).toEqual([
    ["3.", 1],
    ["•", 2],
    ["4.", 1]
  ]);
});

test("text at the maximum depth is kept", () => {
  expect(parseTexts(`${"<b>".repeat(MAX_HTML_DEPTH)}Deep`)).toEqual(["Deep"]);
});

test.each([MAX_HTML_DEPTH + 1, 20_000])(
  "markup of depth %d is shown as plain text",
  depth => {
    expect(parseTexts(`${"<b>".repeat(depth)}Deep`)).toEqual(["Plain text"]);
  }
);

test("markup above the size of an event is shown as plain text", () => {
  expect(parseTexts("a".repeat(65_537))).toEqual(["Plain text"]);
});

test("text with too many addresses is shown without links", () => {
  expect(listLinks({ body: "example.org ".repeat(1000), content: {} })).toEqual(
    []
  );
});

test("a very long URL is a link", () => {
  const url = `https://example.org/?token=${"a1".repeat(1000)}`;

  expect(listLinks({ body: `See ${url} now`, content: {} })).toMatchObject([
    { url }
  ]);
});

test("markup with too many spans is shown as plain text", () => {
  expect(parseTexts("<b>a</b>".repeat(1001))).toEqual(["Plain text"]);
});

test.each([
  "javascript:alert(1)",
  " JaVaScRiPt:alert(1)",
  "java&#x09;script:alert(1)",
  "intent://scan#Intent;end",
  "file:///data/data/app.sheaf",
  "sheaf://sso?loginToken=a",
  "//example.org"
])("an anchor to %j is not a link", url => {
  expect(listLinks(createSource(`<a href="${url}">Tap</a>`))).toEqual([]);
});

test("an anchor whose text is another address is marked as disguised", () => {
  const html = '<a href="https://other.example">https://bank.example</a>';

  expect(listLinks(createSource(html))).toEqual([
    { url: "https://other.example", isDisguised: true }
  ]);
});

test("an anchor to a user is a mention", () => {
  const html = '<a href="https://matrix.to/#/@jo:example.org">Jo</a>';

  expect(parseBlocks(html)[0]?.spans).toEqual([
    { text: "Jo", isMention: true }
  ]);
});

test.each([
  ["See https://example.org/a?b=1.", ["https://example.org/a?b=1"]],
  ["(www.example.org)", ["https://www.example.org"]],
  ["Write to jo@example.org", ["mailto:jo@example.org"]],
  ["file:///etc/hosts ftp://example.org", []]
])("the plain text %j links to %j", (body, expectedUrls) => {
  expect(listLinks({ body, content: {} }).map(link => link.url)).toEqual(
    expectedUrls
  );
});
