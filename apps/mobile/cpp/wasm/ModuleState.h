#pragma once

#include <jsi/jsi.h>

#include "../generated/matrix_sdk.h"
#include "WasmRuntime.h"

namespace sheaf {
class WasmInstance;
}

// wasm2c names this type after the module that supplies the imports, leaves its definition to the
// embedder, and passes it to every imported function.
struct w2c_0x2E0x2Fmatrix__sdk__crypto__wasm__bg0x2Ejs {
  sheaf::WasmInstance& instance;
};

namespace sheaf {

using ImportHost = w2c_0x2E0x2Fmatrix__sdk__crypto__wasm__bg0x2Ejs;

// Owns the module's linear memory, tables and globals. The ArrayBuffer over the memory shares that
// ownership, so JavaScript never sees an unmapped page.
class ModuleState : public facebook::jsi::MutableBuffer {
 public:
  explicit ModuleState(WasmInstance& instance) : importHost_{instance} {
    wasm2c_sdk_instantiate(&module_, &importHost_);
  }
  ModuleState(const ModuleState&) = delete;
  ModuleState& operator=(const ModuleState&) = delete;
  ~ModuleState() override { wasm2c_sdk_free(&module_); }

  w2c_sdk* getModule() { return &module_; }
  wasm_rt_externref_table_t& getTable() { return *w2c_sdk_0x5F_wbindgen_externrefs(&module_); }

  uint8_t* data() override { return w2c_sdk_memory(&module_)->data; }
  size_t size() const override { return kMemoryLimitBytes; }

 private:
  ImportHost importHost_;
  w2c_sdk module_{};
};

}  // namespace sheaf
