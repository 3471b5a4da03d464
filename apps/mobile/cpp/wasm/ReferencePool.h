#pragma once

#include <jsi/jsi.h>

#include <vector>

#include "../generated/wasm-rt.h"

namespace sheaf {

namespace jsi = facebook::jsi;

// Keeps alive the JavaScript values that WebAssembly code refers to. An externref is an index into
// the pool; index 0 is null.
class ReferencePool {
 public:
  explicit ReferencePool(jsi::Runtime& runtime);

  wasm_rt_externref_t addValue(const jsi::Value& value);
  jsi::Value getValue(wasm_rt_externref_t reference) const;

  // Releases the values that `table` does not refer to, if enough were added to amortize the scan.
  // WebAssembly locals can hold references too, so no WebAssembly frame may be on the stack.
  void collectGarbage(const wasm_rt_externref_table_t& table);

 private:
  jsi::Runtime& runtime_;
  std::vector<jsi::Value> values_;
  std::vector<size_t> freeIndexes_;
  size_t addedSinceCollectionCount_ = 0;
};

}  // namespace sheaf
