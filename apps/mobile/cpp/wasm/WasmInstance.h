#pragma once

#include <jsi/jsi.h>

#include <array>
#include <memory>
#include <span>
#include <utility>
#include <vector>

#include "ModuleState.h"
#include "ReferencePool.h"
#include "ValueConverter.h"

namespace sheaf {

using Arguments = std::span<const jsi::Value>;
using ExportInvoker = jsi::Value (*)(WasmInstance&, Arguments);

// As in JavaScript, a missing argument is undefined.
const jsi::Value& getArgument(Arguments arguments, size_t index);

// One instance of the translated module, bound to its JavaScript imports. Use it only on the
// JavaScript thread.
class WasmInstance {
 public:
  WasmInstance(jsi::Runtime& runtime, const jsi::Object& imports);
  WasmInstance(const WasmInstance&) = delete;
  WasmInstance& operator=(const WasmInstance&) = delete;

  std::shared_ptr<jsi::MutableBuffer> getMemory() const { return state_; }
  jsi::Value getTableElement(const jsi::Value& index);
  void setTableElement(const jsi::Value& index, const jsi::Value& value);

  // Calls into WebAssembly. A trap is rethrown as a JavaScript error.
  jsi::Value callExport(ExportInvoker invoker, Arguments arguments);

  // The typed part of callExport. `Indexes` numbers the parameters from 0.
  template <typename Result, typename... Parameters, size_t... Indexes>
  jsi::Value callFunction(Result (*function)(w2c_sdk*, Parameters...),
                          [[maybe_unused]] Arguments arguments, std::index_sequence<Indexes...>) {
    const auto callWithArguments = [&] {
      return function(state_->getModule(),
                      converter_.convertToWasm<Parameters>(getArgument(arguments, Indexes))...);
    };
    if constexpr (std::is_void_v<Result>) {
      callWithArguments();
      return jsi::Value::undefined();
    } else {
      return converter_.convertToJs(callWithArguments());
    }
  }

  // Calls from WebAssembly into the JavaScript function named getImportNames()[importIndex].
  template <typename Result, typename... Parameters>
  Result callImport(size_t importIndex, Parameters... parameters) {
    const std::array<jsi::Value, sizeof...(Parameters)> arguments{
        converter_.convertToJs(parameters)...};
    return converter_.convertToWasm<Result>(
        imports_[importIndex].call(runtime_, arguments.data(), arguments.size()));
  }

 private:
  wasm_rt_externref_t& getTableSlot(const jsi::Value& index);

  jsi::Runtime& runtime_;
  ReferencePool references_;
  ValueConverter converter_;
  std::vector<jsi::Function> imports_;
  std::shared_ptr<ModuleState> state_;
};

}  // namespace sheaf
