#pragma once

#include <cstddef>
#include <stdexcept>

namespace sheaf {

// Linear memory is one mapping of this size, whose pages the kernel commits on first use. It never
// moves, so the ArrayBuffer over it stays valid; JSI cannot detach one.
inline constexpr size_t kMemoryLimitBytes = 256 * 1024 * 1024;

// Unwinds through the generated C code, which must therefore be compiled with -fexceptions.
class WasmTrap : public std::runtime_error {
 public:
  using std::runtime_error::runtime_error;
};

}  // namespace sheaf
