import {
  FORMAT_VERSION,
  replyRequestSchema,
  replyResultSchema,
  snapshotSchema
} from "@sheaf/core/companion";
import { GLYPH_PATHS } from "@sheaf/mobile/src/components/network/glyph-paths";
import { INBOX_URL } from "@sheaf/mobile/src/navigation/deep-links";
import { darkTheme, lightTheme } from "@sheaf/mobile/src/theme/themes";
import { z } from "zod";
import {
  listProjectFiles,
  readProjectFile
} from "../phone-project/project-files";
import replyRequest from "./reply-request.json";
import replyResult from "./reply-result.json";
import snapshot from "./snapshot.json";
import { describeSwiftType, type JsonSchema } from "./swift-types";

/** Paths such as ".unreadThreads.title". */
function listValueKeys(value: unknown, prefix = ""): string[] {
  if (Array.isArray(value))
    return value.flatMap(item => listValueKeys(item, prefix));
  if (typeof value !== "object" || value === null) return [prefix];
  return Object.entries(value).flatMap(([key, child]) =>
    listValueKeys(child, `${prefix}.${key}`)
  );
}

function listSchemaKeys(
  { items, properties }: JsonSchema,
  prefix = ""
): string[] {
  if (items) return listSchemaKeys(items, prefix);
  if (!properties) return [prefix];
  return Object.entries(properties).flatMap(([key, child]) =>
    listSchemaKeys(child, `${prefix}.${key}`)
  );
}

describe.each([
  ["Snapshot", snapshotSchema, snapshot],
  ["ReplyRequest", replyRequestSchema, replyRequest],
  ["ReplyResult", replyResultSchema, replyResult]
])("%s", (typeName, schema, fixture) => {
  test("the core accepts the fixture with all of its keys", () => {
    expect(schema.parse(fixture)).toEqual(fixture);
  });

  test("the Swift type has exactly the fixture's keys", () => {
    expect(new Set(listSchemaKeys(describeSwiftType(typeName)))).toEqual(
      new Set(listValueKeys(fixture))
    );
  });

  test("the Swift type has the core's value types, optionals and cases", () => {
    expect(z.toJSONSchema(schema)).toMatchObject(describeSwiftType(typeName));
  });
});

test("Swift expects the core's format version", () => {
  expect(readProjectFile("ios/SheafShared/Snapshot.swift")).toContain(
    `let formatVersion = ${FORMAT_VERSION}\n`
  );
});

test("the watch uses the phone's message keys", () => {
  const watchKeys = readProjectFile("ios/SheafWatch/PhoneLink.swift").match(
    /(?<=static let \w+ = ")\w+/g
  );

  expect(watchKeys).toEqual(["snapshot", "refresh", "reply", "result"]);
});

test("the iOS widget's background opens the inbox", () => {
  expect(readProjectFile("ios/SheafShared/WidgetContent.swift")).toContain(
    `.widgetURL(URL(string: "${INBOX_URL}"))`
  );
});

test.each([lightTheme, darkTheme])(
  "Palette.swift has the colours of the $scheme theme",
  ({ scheme, colors, networkColors }) => {
    const pattern = new RegExp(
      `static let (\\w+) = .*${scheme}: "(#\\w+)"`,
      "g"
    );
    const matches = readProjectFile("ios/SheafShared/Palette.swift").matchAll(
      pattern
    );
    const palette = Object.fromEntries(
      [...matches].map(([, name = "", color]) => [name, color])
    );

    expect(palette).toHaveProperty("cardBackground");
    expect({ ...colors, ...networkColors }).toMatchObject(palette);
  }
);

test.each(Object.keys(GLYPH_PATHS))(
  "the asset catalog has the %s glyph",
  network => {
    expect(listProjectFiles(/\/glyph\.png$/)).toContain(
      `ios/SheafShared/Glyphs.xcassets/${network}.imageset/glyph.png`
    );
  }
);
