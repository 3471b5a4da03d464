# The encryption engine for Android. Add this directory after ReactNative-application.cmake.

get_filename_component(REPOSITORY_DIRECTORY "${CMAKE_CURRENT_SOURCE_DIR}/../../.." ABSOLUTE)

execute_process(
  COMMAND node --import tsx scripts/crypto/generate.ts
  WORKING_DIRECTORY "${REPOSITORY_DIRECTORY}"
  RESULT_VARIABLE GENERATOR_STATUS
  ERROR_VARIABLE GENERATOR_ERROR)
if(NOT GENERATOR_STATUS EQUAL 0)
  message(FATAL_ERROR "scripts/crypto/generate.ts failed (${GENERATOR_STATUS}): ${GENERATOR_ERROR}")
endif()

# A change to the generator or the SDK configures the project again, which reruns the generator.
file(GLOB GENERATOR_INPUTS
  "${REPOSITORY_DIRECTORY}/scripts/crypto/*.ts"
  "${REPOSITORY_DIRECTORY}/node_modules/@matrix-org/matrix-sdk-crypto-wasm/pkg/*.wasm")
set_property(DIRECTORY APPEND PROPERTY CMAKE_CONFIGURE_DEPENDS ${GENERATOR_INPUTS})

file(GLOB SDK_SOURCES CONFIGURE_DEPENDS generated/*.c wasm/*.c)
add_library(sheaf_crypto_sdk STATIC ${SDK_SOURCES})
# Optimized in debug builds too. Debug information and link-time optimization
# would multiply the build time of this much code. Keep the flags equal to the podspec's.
target_compile_options(sheaf_crypto_sdk PRIVATE
  -O1 -g0 -w -fexceptions -fno-strict-aliasing -fvisibility=hidden)
set_target_properties(sheaf_crypto_sdk PROPERTIES
  INTERPROCEDURAL_OPTIMIZATION OFF
  POSITION_INDEPENDENT_CODE ON)

# An object library, because the linker would drop the unreferenced registration from an archive.
file(GLOB BINDING_SOURCES CONFIGURE_DEPENDS *.cpp android/*.cpp generated/*.cpp wasm/*.cpp)
add_library(sheaf_crypto OBJECT ${BINDING_SOURCES})
set_target_properties(sheaf_crypto PROPERTIES POSITION_INDEPENDENT_CODE ON)
target_compile_reactnative_options(sheaf_crypto PRIVATE)
target_link_libraries(sheaf_crypto sheaf_crypto_sdk react_codegen_AppSpecs jsi reactnative)
