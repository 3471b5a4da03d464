import { FILE_TARGETS } from "./file-targets";
import { INPUT_TARGETS } from "./input-targets";
import { MESSAGE_TARGETS } from "./message-targets";

export { fuzzTarget } from "./fuzz-target";

export const FUZZ_TARGETS = [
  ...MESSAGE_TARGETS,
  ...INPUT_TARGETS,
  ...FILE_TARGETS
];
