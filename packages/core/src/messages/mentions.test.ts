import { buildMentionFields } from "./mentions";

const candidates = ["Jo", "Jo Ann", "<b>"].map((name, index) => ({
  userId: `@user${index}:example.org`,
  name,
  avatarUrl: null,
  label: `@${name}`
}));

test("the longest matching name is mentioned", () => {
  expect(buildMentionFields("@Jo Ann, hi", candidates)).toMatchObject({
    "m.mentions": { user_ids: ["@user1:example.org"] }
  });
});

test.each(["@Jonas", "me@Jo", "Jo"])("%j mentions no one", text => {
  expect(buildMentionFields(text, candidates)).toEqual({});
});

test("text and names are escaped in the formatted body", () => {
  expect(buildMentionFields("<i>\n@<b>", candidates).formatted_body).toBe(
    '&#60;i&#62;<br><a href="https://matrix.to/#/%40user2%3Aexample.org">&#60;b&#62;</a>'
  );
});
