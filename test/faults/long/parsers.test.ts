import { FUZZ_TARGETS } from "../fuzzing";
import { SEED } from "../seed";
import { bundleScript, runNodeProcess } from "./child-process";

const MAX_HEAP_MIB = 256;

const bundlePath = bundleScript(require.resolve("./fuzzing-process"));

test.each(FUZZ_TARGETS)(
  `the parser of $name handles malformed and oversized input within the caps (seed ${SEED})`,
  async ({ name }) => {
    const result = await runNodeProcess([
      `--max-old-space-size=${MAX_HEAP_MIB}`,
      bundlePath,
      name
    ]);

    expect(result).toMatchObject({ exitCode: 0, errorOutput: "" });
  }
);
