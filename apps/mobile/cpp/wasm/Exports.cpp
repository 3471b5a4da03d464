#include "Exports.h"

#include <memory>

#include "Bindings.h"
#include "WasmInstance.h"

namespace sheaf {
namespace {

template <typename Callback>
void defineFunction(jsi::Runtime& runtime, jsi::Object& target, const char* name,
                    Callback callback) {
  const auto hostFunction = [callback](jsi::Runtime&, const jsi::Value&,
                                       const jsi::Value* arguments, size_t argumentCount) {
    return callback(Arguments(arguments, argumentCount));
  };
  target.setProperty(runtime, name,
                     jsi::Function::createFromHostFunction(
                         runtime, jsi::PropNameID::forAscii(runtime, name), 0, hostFunction));
}

// The members of WebAssembly.Table that the glue uses.
jsi::Object createTable(jsi::Runtime& runtime, const std::shared_ptr<WasmInstance>& instance) {
  jsi::Object table(runtime);
  defineFunction(runtime, table, "get", [instance](Arguments arguments) {
    return instance->getTableElement(getArgument(arguments, 0));
  });
  defineFunction(runtime, table, "set", [instance](Arguments arguments) {
    instance->setTableElement(getArgument(arguments, 0), getArgument(arguments, 1));
    return jsi::Value::undefined();
  });
  return table;
}

// The members of WebAssembly.Memory that the glue uses.
jsi::Object createMemory(jsi::Runtime& runtime, const WasmInstance& instance) {
  jsi::Object memory(runtime);
  memory.setProperty(runtime, "buffer", jsi::ArrayBuffer(runtime, instance.getMemory()));
  return memory;
}

}  // namespace

jsi::Object instantiateModule(jsi::Runtime& runtime, const jsi::Object& imports) {
  const auto instance = std::make_shared<WasmInstance>(runtime, imports);
  jsi::Object exports(runtime);
  for (const ExportedFunction& function : getExportedFunctions()) {
    defineFunction(runtime, exports, function.name, [instance, function](Arguments arguments) {
      return instance->callExport(function.invoker, arguments);
    });
  }
  exports.setProperty(runtime, "memory", createMemory(runtime, *instance));
  exports.setProperty(runtime, "__wbindgen_externrefs", createTable(runtime, instance));
  return exports;
}

}  // namespace sheaf
