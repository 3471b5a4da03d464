#pragma once

#include <jsi/jsi.h>

namespace sheaf {

namespace jsi = facebook::jsi;

// Returns the equivalent of `new WebAssembly.Instance(module, imports).exports`.
//
// Only the returned functions own the instance, so the runtime releases it and its memory when it
// shuts down, as on a JavaScript reload.
jsi::Object instantiateModule(jsi::Runtime& runtime, const jsi::Object& imports);

}  // namespace sheaf
