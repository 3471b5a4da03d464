#include <jsi/jsi.h>

#include <vector>

namespace facebook::jsi {
namespace {

void checkStatus(napi_status status) {
  if (status == napi_ok) return;
  const std::string message = "Node-API call failed with status " + std::to_string(status);
  napi_fatal_error(__FILE__, NAPI_AUTO_LENGTH, message.data(), message.size());
}

// Calls a Node-API function whose last parameter receives its result.
template <typename Result = napi_value, typename ApiFunction, typename... Arguments>
Result callApi(ApiFunction function, Arguments... arguments) {
  Result result;
  checkStatus(function(arguments..., &result));
  return result;
}

template <typename Owned>
void deleteHint(napi_env, void*, void* hint) {
  delete static_cast<Owned*>(hint);
}

struct HostFunction {
  Runtime& runtime;
  HostFunctionType callback;
};

napi_value callHostFunction(napi_env env, napi_callback_info info) {
  size_t argumentCount = 0;
  void* data = nullptr;
  checkStatus(napi_get_cb_info(env, info, &argumentCount, nullptr, nullptr, &data));
  std::vector<napi_value> handles(argumentCount);
  checkStatus(napi_get_cb_info(env, info, &argumentCount, handles.data(), nullptr, nullptr));
  std::vector<Value> arguments;
  for (napi_value handle : handles) arguments.emplace_back(env, handle);

  const auto& [runtime, callback] = *static_cast<HostFunction*>(data);
  try {
    return callback(runtime, Value(), arguments.data(), argumentCount).getHandle(env);
  } catch (const JSError& error) {
    checkStatus(napi_throw(env, error.value.getHandle(env)));
    return nullptr;
  }
}

}  // namespace

Object Runtime::global() {
  return Object(Value(env, callApi(napi_get_global, env)));
}

Value::Value(napi_env env, napi_value handle)
    : type_(callApi<napi_valuetype>(napi_typeof, env, handle)) {
  if (isNumber()) {
    number_ = callApi<double>(napi_get_value_double, env, handle);
  } else if (isBool()) {
    boolean_ = callApi<bool>(napi_get_value_bool, env, handle);
  } else if (type_ != napi_null && type_ != napi_undefined) {
    napi_value box = callApi(napi_create_array, env);
    checkStatus(napi_set_element(env, box, 0, handle));
    box_.reset(callApi<napi_ref>(napi_create_reference, env, box, 1),
               [env](napi_ref reference) { checkStatus(napi_delete_reference(env, reference)); });
  }
}

Value Value::null() {
  Value value;
  value.type_ = napi_null;
  return value;
}

BigInt Value::asBigInt(Runtime& runtime) const {
  if (type_ != napi_bigint) throw JSError(runtime, "value is not a BigInt");
  return {*this};
}

napi_value Value::getHandle(napi_env env) const {
  switch (type_) {
    case napi_undefined:
      return callApi(napi_get_undefined, env);
    case napi_null:
      return callApi(napi_get_null, env);
    case napi_boolean:
      return callApi(napi_get_boolean, env, boolean_);
    case napi_number:
      return callApi(napi_create_double, env, number_);
    default:
      return callApi(napi_get_element, env, callApi(napi_get_reference_value, env, box_.get()), 0);
  }
}

JSError::JSError(Runtime& runtime, const std::string& message) {
  napi_value text = callApi(napi_create_string_utf8, runtime.env, message.data(), message.size());
  value = Value(runtime.env, callApi(napi_create_error, runtime.env, nullptr, text));
}

BigInt BigInt::fromInt64(Runtime& runtime, int64_t number) {
  return {Value(runtime.env, callApi(napi_create_bigint_int64, runtime.env, number))};
}

uint64_t BigInt::getUint64(Runtime& runtime) const {
  uint64_t number = 0;
  callApi<bool>(napi_get_value_bigint_uint64, runtime.env, getHandle(runtime.env), &number);
  return number;
}

Object::Object(Runtime& runtime) : Value(runtime.env, callApi(napi_create_object, runtime.env)) {}

Function Object::getPropertyAsFunction(Runtime& runtime, const char* name) const {
  napi_value property = callApi(napi_get_named_property, runtime.env, getHandle(runtime.env), name);
  if (callApi<napi_valuetype>(napi_typeof, runtime.env, property) != napi_function) {
    throw JSError(runtime, std::string("property ") + name + " is not a function");
  }
  return Function(Value(runtime.env, property));
}

void Object::setProperty(Runtime& runtime, const char* name, const Value& value) {
  napi_env env = runtime.env;
  checkStatus(napi_set_named_property(env, getHandle(env), name, value.getHandle(env)));
}

Value Array::createWithElements(Runtime& runtime, std::initializer_list<Value> elements) {
  napi_value array = callApi(napi_create_array, runtime.env);
  uint32_t index = 0;
  for (const Value& element : elements) {
    checkStatus(napi_set_element(runtime.env, array, index++, element.getHandle(runtime.env)));
  }
  return Value(runtime.env, array);
}

ArrayBuffer::ArrayBuffer(Runtime& runtime, std::shared_ptr<MutableBuffer> buffer)
    : Value(runtime.env, callApi(napi_create_external_arraybuffer, runtime.env, buffer->data(),
                                 buffer->size(), deleteHint<std::shared_ptr<MutableBuffer>>,
                                 new std::shared_ptr<MutableBuffer>(buffer))) {
  latestBuffer = buffer;
}

Function Function::createFromHostFunction(Runtime& runtime, const char* name, unsigned,
                                          HostFunctionType function) {
  auto* data = new HostFunction{runtime, std::move(function)};
  napi_value handle =
      callApi(napi_create_function, runtime.env, name, NAPI_AUTO_LENGTH, callHostFunction, data);
  checkStatus(
      napi_add_finalizer(runtime.env, handle, nullptr, deleteHint<HostFunction>, data, nullptr));
  return Function(Value(runtime.env, handle));
}

Value Function::call(Runtime& runtime, const Value* arguments, size_t argumentCount) const {
  napi_env env = runtime.env;
  std::vector<napi_value> handles;
  for (size_t index = 0; index < argumentCount; index++) {
    handles.push_back(arguments[index].getHandle(env));
  }
  napi_value result = nullptr;
  const napi_status status = napi_call_function(env, Value().getHandle(env), getHandle(env),
                                                handles.size(), handles.data(), &result);
  if (status == napi_pending_exception) {
    throw JSError(Value(env, callApi(napi_get_and_clear_last_exception, env)));
  }
  checkStatus(status);
  return Value(env, result);
}

}  // namespace facebook::jsi
