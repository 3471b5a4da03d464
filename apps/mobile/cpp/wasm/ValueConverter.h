#pragma once

#include <jsi/jsi.h>

#include "../generated/matrix_sdk.h"
#include "ReferencePool.h"

namespace sheaf {

// ToWebAssemblyValue and ToJSValue of the WebAssembly JavaScript Interface specification.
class ValueConverter {
 public:
  ValueConverter(jsi::Runtime& runtime, ReferencePool& references)
      : runtime_(runtime), references_(references) {}

  template <typename WasmType>
  WasmType convertToWasm(const jsi::Value& value);

  jsi::Value convertToJs(u32 value);
  jsi::Value convertToJs(u64 value);
  jsi::Value convertToJs(f64 value);
  jsi::Value convertToJs(wasm_rt_externref_t value);

  // Multiple results become an array.
  jsi::Value convertToJs(wasm_multi_id values);
  jsi::Value convertToJs(wasm_multi_ii values);
  jsi::Value convertToJs(wasm_multi_iii values);
  jsi::Value convertToJs(wasm_multi_iiii values);

 private:
  template <typename... WasmTypes>
  jsi::Value createArray(WasmTypes... values) {
    return jsi::Array::createWithElements(runtime_, {convertToJs(values)...});
  }

  jsi::Runtime& runtime_;
  ReferencePool& references_;
};

template <>
void ValueConverter::convertToWasm<void>(const jsi::Value& value);
template <>
u32 ValueConverter::convertToWasm<u32>(const jsi::Value& value);
template <>
u64 ValueConverter::convertToWasm<u64>(const jsi::Value& value);
template <>
f64 ValueConverter::convertToWasm<f64>(const jsi::Value& value);
template <>
wasm_rt_externref_t ValueConverter::convertToWasm<wasm_rt_externref_t>(const jsi::Value& value);

}  // namespace sheaf
