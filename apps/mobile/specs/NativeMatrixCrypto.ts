import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule
} from "react-native";

export interface Spec extends TurboModule {
  /**
   * Creates an instance of matrix-sdk-crypto, compiled to native code, and returns
   * the equivalent of `WebAssembly.Instance.exports`. `imports` is the SDK's JavaScript glue.
   */
  createInstance(imports: CodegenTypes.UnsafeObject): CodegenTypes.UnsafeObject;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeMatrixCrypto");
