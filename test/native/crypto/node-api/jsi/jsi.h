// The part of JSI that apps/mobile/cpp/wasm uses, implemented over Node-API, so that the phone's
// binding runs unmodified in Node.
#pragma once

#include <node_api.h>

#include <cstdint>
#include <functional>
#include <memory>
#include <string>
#include <utility>

namespace facebook::jsi {

class BigInt;
class Function;
class Object;

struct Runtime {
  Object global();

  napi_env env;
};

class Value {
 public:
  Value() = default;
  Value(double number) : type_(napi_number), number_(number) {}
  Value(int number) : Value(static_cast<double>(number)) {}
  Value(Runtime&, const Value& other) : Value(other) {}
  Value(napi_env env, napi_value handle);

  static Value undefined() { return {}; }
  static Value null();

  bool isNull() const { return type_ == napi_null; }
  bool isBool() const { return type_ == napi_boolean; }
  bool isNumber() const { return type_ == napi_number; }
  bool getBool() const { return boolean_; }
  double getNumber() const { return number_; }
  BigInt asBigInt(Runtime& runtime) const;

  napi_value getHandle(napi_env env) const;

 private:
  napi_valuetype type_ = napi_undefined;
  bool boolean_ = false;
  double number_ = 0;
  // A one-element array, because Node-API 8 cannot refer to a string or a BigInt directly.
  std::shared_ptr<napi_ref__> box_;
};

struct JSError {
  explicit JSError(Value value) : value(std::move(value)) {}
  JSError(Runtime& runtime, const std::string& message);

  Value value;
};

class BigInt : public Value {
 public:
  static BigInt fromInt64(Runtime& runtime, int64_t number);
  uint64_t getUint64(Runtime& runtime) const;
};

class Object : public Value {
 public:
  explicit Object(Value value) : Value(std::move(value)) {}
  explicit Object(Runtime& runtime);

  Function getPropertyAsFunction(Runtime& runtime, const char* name) const;
  void setProperty(Runtime& runtime, const char* name, const Value& value);
};

struct Array {
  static Value createWithElements(Runtime& runtime, std::initializer_list<Value> elements);
};

struct MutableBuffer {
  virtual ~MutableBuffer() = default;
  virtual uint8_t* data() = 0;
  virtual size_t size() const = 0;
};

class ArrayBuffer : public Value {
 public:
  ArrayBuffer(Runtime& runtime, std::shared_ptr<MutableBuffer> buffer);

  // Not part of JSI: lets a test observe the release of the most recent buffer.
  static inline std::weak_ptr<MutableBuffer> latestBuffer;
};

struct PropNameID {
  static const char* forAscii(Runtime&, const char* name) { return name; }
};

using HostFunctionType = std::function<Value(Runtime&, const Value&, const Value*, size_t)>;

class Function : public Object {
 public:
  using Object::Object;

  static Function createFromHostFunction(Runtime& runtime, const char* name,
                                         unsigned parameterCount, HostFunctionType function);
  Value call(Runtime& runtime, const Value* arguments, size_t argumentCount) const;
};

}  // namespace facebook::jsi
