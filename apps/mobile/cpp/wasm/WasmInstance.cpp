#include "WasmInstance.h"

#include <string>

#include "Bindings.h"
#include "StackDepth.h"

namespace sheaf {
namespace {

// The generated code decrements its depth counter on return, but not while an exception unwinds.
class StackDepthGuard {
 public:
  ~StackDepthGuard() { sheaf_set_stack_depth(savedDepth_); }

 private:
  const uint32_t savedDepth_ = sheaf_get_stack_depth();
};

std::vector<jsi::Function> resolveImports(jsi::Runtime& runtime, const jsi::Object& imports) {
  std::vector<jsi::Function> functions;
  for (const char* name : getImportNames()) {
    functions.push_back(imports.getPropertyAsFunction(runtime, name));
  }
  return functions;
}

}  // namespace

const jsi::Value& getArgument(Arguments arguments, size_t index) {
  static const jsi::Value kUndefined;
  return index < arguments.size() ? arguments[index] : kUndefined;
}

WasmInstance::WasmInstance(jsi::Runtime& runtime, const jsi::Object& imports)
    : runtime_(runtime),
      references_(runtime),
      converter_(runtime, references_),
      imports_(resolveImports(runtime, imports)),
      state_(std::make_shared<ModuleState>(*this)) {}

jsi::Value WasmInstance::getTableElement(const jsi::Value& index) {
  return references_.getValue(getTableSlot(index));
}

void WasmInstance::setTableElement(const jsi::Value& index, const jsi::Value& value) {
  getTableSlot(index) = references_.addValue(value);
}

jsi::Value WasmInstance::callExport(ExportInvoker invoker, Arguments arguments) {
  if (sheaf_get_stack_depth() == 0) references_.collectGarbage(state_->getTable());
  const StackDepthGuard stackDepthGuard;
  try {
    return invoker(*this, arguments);
  } catch (const WasmTrap& trap) {
    throw jsi::JSError(runtime_, trap.what());
  }
}

wasm_rt_externref_t& WasmInstance::getTableSlot(const jsi::Value& index) {
  const u32 slotIndex = converter_.convertToWasm<u32>(index);
  wasm_rt_externref_table_t& table = state_->getTable();
  if (slotIndex >= table.size) {
    throw jsi::JSError(runtime_, "index " + std::to_string(slotIndex) +
                                     " is outside the table of size " + std::to_string(table.size));
  }
  return table.data[slotIndex];
}

}  // namespace sheaf
