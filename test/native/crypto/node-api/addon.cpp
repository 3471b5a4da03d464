// Takes the place of the TurboModule in Node. HostBinding in host-binding.ts is its TypeScript type.
#include "wasm/Exports.h"

namespace jsi = facebook::jsi;

static jsi::Value createInstance(jsi::Runtime& runtime, const jsi::Value&,
                                 const jsi::Value* arguments, size_t argumentCount) {
  if (argumentCount == 0) throw jsi::JSError(runtime, "imports is required");
  return sheaf::instantiateModule(runtime, jsi::Object(arguments[0]));
}

static jsi::Value getMemoryOwnerCount(jsi::Runtime&, const jsi::Value&, const jsi::Value*, size_t) {
  return static_cast<int>(jsi::ArrayBuffer::latestBuffer.use_count());
}

NAPI_MODULE_INIT() {
  // Each worker thread has its own environment.
  thread_local jsi::Runtime runtime{env};
  jsi::Object addon(jsi::Value(env, exports));
  const auto defineFunction = [&](const char* name, jsi::HostFunctionType function) {
    addon.setProperty(runtime, name,
                      jsi::Function::createFromHostFunction(runtime, name, 0, function));
  };
  defineFunction("createInstance", createInstance);
  defineFunction("getMemoryOwnerCount", getMemoryOwnerCount);
  return exports;
}
