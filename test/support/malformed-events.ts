import fc from "fast-check";

const EVENT_TYPES = [
  "m.sticker",
  "m.reaction",
  "m.room.redaction",
  "m.room.member",
  "org.matrix.msc3381.poll.start"
];

const MESSAGE_TYPES = [
  "m.text",
  "m.notice",
  "m.emote",
  "m.image",
  "m.video",
  "m.audio",
  "m.file",
  "m.location"
];

const HTML_FRAGMENTS = [
  ..."b a ol li pre blockquote table td mx-reply script br img"
    .split(" ")
    .flatMap(tag => [`<${tag}>`, `</${tag}>`]),
  '<a href="https://example.org">',
  '<ol start="-1e9">',
  "<span data-mx-spoiler>",
  "<!--",
  "&#xD800;",
  "مرحبا ",
  "text"
];

/** Any JSON that a homeserver accepts, which excludes fractional numbers. */
const anyValue = fc.anything({
  maxDepth: 2,
  values: [fc.string(), fc.integer(), fc.boolean(), fc.constant(null)]
});

/** Mostly a plausible value, so that parsing gets far enough to meet the others. */
function orAnyValue(arbitrary: fc.Arbitrary<unknown>) {
  return fc.oneof({ arbitrary, weight: 3 }, { arbitrary: anyValue, weight: 1 });
}

function createObjectArbitrary(fields: Record<string, fc.Arbitrary<unknown>>) {
  const entries = Object.entries(fields).map(
    ([key, arbitrary]) => [key, orAnyValue(arbitrary)] as const
  );
  return fc.record(Object.fromEntries(entries), { requiredKeys: [] });
}

const messageFields = {
  msgtype: fc.constantFrom(...MESSAGE_TYPES),
  body: fc.string({ unit: "binary" }),
  format: fc.constant("org.matrix.custom.html"),
  formatted_body: fc
    .array(fc.constantFrom(...HTML_FRAGMENTS), { size: "medium" })
    .map(fragments => fragments.join("")),
  url: fc.constant("mxc://example.org/file"),
  file: anyValue,
  filename: fc.string(),
  geo_uri: fc.constant("geo:1e999,"),
  info: createObjectArbitrary({
    w: fc.integer(),
    h: fc.integer(),
    size: fc.integer(),
    mimetype: fc.string()
  })
};

/** Events whose fields are missing or of the wrong type. Their relations point to `targetIds`. */
export function createMalformedEventArbitrary(targetIds: readonly string[]) {
  const eventId = fc.constantFrom(...targetIds);
  return fc.record({
    type: fc.oneof(
      { arbitrary: fc.constant("m.room.message"), weight: 3 },
      { arbitrary: fc.constantFrom(...EVENT_TYPES), weight: 1 }
    ),
    content: createObjectArbitrary({
      ...messageFields,
      redacts: eventId,
      "m.new_content": createObjectArbitrary(messageFields),
      "m.relates_to": createObjectArbitrary({
        rel_type: fc.constantFrom("m.replace", "m.annotation", "m.thread", ""),
        event_id: eventId,
        key: fc.string({ unit: "binary" }),
        "m.in_reply_to": createObjectArbitrary({ event_id: eventId })
      })
    })
  });
}
