#include "ValueConverter.h"

#include <cmath>

namespace sheaf {

static constexpr double kUint32Range = 4294967296.0;

template <>
void ValueConverter::convertToWasm<void>(const jsi::Value&) {}

template <>
f64 ValueConverter::convertToWasm<f64>(const jsi::Value& value) {
  if (value.isNumber()) return value.getNumber();
  if (value.isBool()) return value.getBool();
  const jsi::Function toNumber = runtime_.global().getPropertyAsFunction(runtime_, "Number");
  return toNumber.call(runtime_, &value, size_t{1}).getNumber();
}

template <>
u32 ValueConverter::convertToWasm<u32>(const jsi::Value& value) {
  const double number = convertToWasm<f64>(value);
  if (!std::isfinite(number)) return 0;
  // fmod is slow, and nearly every value is in range already.
  const double reduced = std::fabs(number) < kUint32Range ? number : std::fmod(number, kUint32Range);
  return static_cast<u32>(static_cast<s64>(reduced));
}

template <>
u64 ValueConverter::convertToWasm<u64>(const jsi::Value& value) {
  return value.asBigInt(runtime_).getUint64(runtime_);
}

template <>
wasm_rt_externref_t ValueConverter::convertToWasm<wasm_rt_externref_t>(const jsi::Value& value) {
  return references_.addValue(value);
}

jsi::Value ValueConverter::convertToJs(u32 value) {
  return static_cast<s32>(value);
}

jsi::Value ValueConverter::convertToJs(u64 value) {
  return jsi::BigInt::fromInt64(runtime_, static_cast<s64>(value));
}

jsi::Value ValueConverter::convertToJs(f64 value) {
  return value;
}

jsi::Value ValueConverter::convertToJs(wasm_rt_externref_t value) {
  return references_.getValue(value);
}

jsi::Value ValueConverter::convertToJs(wasm_multi_id values) {
  return createArray(values.i0, values.d1);
}

jsi::Value ValueConverter::convertToJs(wasm_multi_ii values) {
  return createArray(values.i0, values.i1);
}

jsi::Value ValueConverter::convertToJs(wasm_multi_iii values) {
  return createArray(values.i0, values.i1, values.i2);
}

jsi::Value ValueConverter::convertToJs(wasm_multi_iiii values) {
  return createArray(values.i0, values.i1, values.i2, values.i3);
}

}  // namespace sheaf
