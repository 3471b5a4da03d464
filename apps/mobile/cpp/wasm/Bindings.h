#pragma once

#include <span>
#include <utility>

#include "WasmInstance.h"

namespace sheaf {

struct ExportedFunction {
  const char* name;
  ExportInvoker invoker;
};

// Defined in generated/Bindings.cpp, which scripts/crypto writes.
std::span<const char* const> getImportNames();
std::span<const ExportedFunction> getExportedFunctions();

template <typename Result, typename... Parameters>
constexpr auto getParameterIndexes(Result (*)(w2c_sdk*, Parameters...)) {
  return std::index_sequence_for<Parameters...>{};
}

// Adapts a generated function of any signature to ExportInvoker.
template <auto Function>
jsi::Value invokeExport(WasmInstance& instance, Arguments arguments) {
  return instance.callFunction(Function, arguments, getParameterIndexes(Function));
}

}  // namespace sheaf
