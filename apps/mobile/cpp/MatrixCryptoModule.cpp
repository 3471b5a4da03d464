#include "MatrixCryptoModule.h"

#include <AppSpecsJSI.h>
#include <ReactCommon/CxxTurboModuleUtils.h>

#include <memory>
#include <string>
#include <utility>

#include "wasm/Exports.h"

namespace sheaf {
namespace {

namespace react = facebook::react;

// Holds no state: a TurboModule can outlive the JavaScript runtime, and an instance must not.
class MatrixCryptoModule : public react::NativeMatrixCryptoCxxSpec<MatrixCryptoModule> {
 public:
  explicit MatrixCryptoModule(std::shared_ptr<react::CallInvoker> jsInvoker)
      : NativeMatrixCryptoCxxSpec(std::move(jsInvoker)) {}

  jsi::Object createInstance(jsi::Runtime& runtime, jsi::Object imports) {
    return instantiateModule(runtime, imports);
  }
};

}  // namespace

void registerMatrixCryptoModule() {
  react::registerCxxModuleToGlobalModuleMap(
      std::string(MatrixCryptoModule::kModuleName),
      [](std::shared_ptr<react::CallInvoker> jsInvoker) {
        return std::make_shared<MatrixCryptoModule>(std::move(jsInvoker));
      });
}

}  // namespace sheaf
