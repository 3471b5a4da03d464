#include "ReferencePool.h"

#include <span>

namespace sheaf {

static size_t getIndex(wasm_rt_externref_t reference) {
  return reinterpret_cast<uintptr_t>(reference);
}

ReferencePool::ReferencePool(jsi::Runtime& runtime) : runtime_(runtime) {
  values_.push_back(jsi::Value::null());
}

wasm_rt_externref_t ReferencePool::addValue(const jsi::Value& value) {
  if (value.isNull()) return nullptr;
  if (freeIndexes_.empty()) {
    freeIndexes_.push_back(values_.size());
    values_.emplace_back();
  }
  const size_t index = freeIndexes_.back();
  freeIndexes_.pop_back();
  values_[index] = jsi::Value(runtime_, value);
  addedSinceCollectionCount_++;
  return reinterpret_cast<wasm_rt_externref_t>(index);
}

jsi::Value ReferencePool::getValue(wasm_rt_externref_t reference) const {
  return jsi::Value(runtime_, values_[getIndex(reference)]);
}

void ReferencePool::collectGarbage(const wasm_rt_externref_table_t& table) {
  if (addedSinceCollectionCount_ <= table.size) return;
  addedSinceCollectionCount_ = 0;

  std::vector<bool> isReachable(values_.size());
  for (wasm_rt_externref_t reference : std::span(table.data, table.size)) {
    isReachable[getIndex(reference)] = true;
  }
  freeIndexes_.clear();
  for (size_t index = 1; index < values_.size(); index++) {
    if (isReachable[index]) continue;
    values_[index] = jsi::Value::undefined();
    freeIndexes_.push_back(index);
  }
}

}  // namespace sheaf
