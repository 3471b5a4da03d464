import { generateBindings } from "./bindings";

const HEADER = `
/* import: 'glue.js' '__wbg_now' */
f64 w2c_glue_now(struct w2c_glue*);

/* import: 'glue.js' '__wbg_set' */
void w2c_glue_set(struct w2c_glue*, wasm_rt_externref_t, u32);

/* export: 'memory' */
wasm_rt_memory_t* w2c_sdk_memory(w2c_sdk* instance);

/* export: 'userid_new' */
struct wasm_multi_iii w2c_sdk_userid_new(w2c_sdk*, u32, u32);
`;

test("an import forwards its index and its arguments", () => {
  expect(generateBindings(HEADER)).toContain(
    "void w2c_glue_set(struct w2c_glue* host, wasm_rt_externref_t argument0, u32 argument1) {\n" +
      "  return host->instance.callImport<void>(1, argument0, argument1);"
  );
});

test("import names are listed in index order", () => {
  expect(generateBindings(HEADER)).toMatch(
    /\{\s+"__wbg_now",\s+"__wbg_set",\s+\}/
  );
});

test("only functions are exported", () => {
  expect(generateBindings(HEADER).match(/\{".*\}/g)).toEqual([
    '{"userid_new", &invokeExport<w2c_sdk_userid_new>}'
  ]);
});

test("a header in an unknown format is rejected", () => {
  expect(() => generateBindings("int main();")).toThrow(
    "header declares 0 imports and 0 exported functions"
  );
});
