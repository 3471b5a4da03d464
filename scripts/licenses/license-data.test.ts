import {
  assertPackagesListed,
  buildLicenseData,
  type Component
} from "./license-data";

function createComponent(name: string): Component {
  const notice = `Copyright ${name}`;
  return { name, category: "package", license: "MIT", notice, terms: "Terms" };
}

const data = buildLicenseData(["zod", "@scure/base"].map(createComponent));

test("stores equal terms once", () => {
  expect(Object.values(data.termsById)).toEqual(["Terms"]);
});

test("accepts a bundle of listed packages and our own sources", () => {
  const sourcePaths = [
    "/sheaf/apps/mobile/index.ts",
    "/sheaf/node_modules/@scure/base/index.js"
  ];

  expect(() => assertPackagesListed(sourcePaths, data)).not.toThrow();
});

test("rejects a bundle with an unlisted package inside a listed one", () => {
  const sourcePaths = ["/sheaf/node_modules/zod/node_modules/nested/index.js"];

  expect(() => assertPackagesListed(sourcePaths, data)).toThrow("nested");
});
