// The functions of wasm-rt.h that the generated code calls. wabt's own implementation reports a
// trap with longjmp, which would skip C++ destructors and JavaScript frames.
#include "WasmRuntime.h"

#include <sys/mman.h>

#include <algorithm>
#include <cerrno>
#include <string>
#include <system_error>

#include "../generated/wasm-rt.h"

using sheaf::kMemoryLimitBytes;

static std::string describeTrap(wasm_rt_trap_t code) {
  switch (code) {
    case WASM_RT_TRAP_OOB:
      return "out-of-bounds memory or table access";
    case WASM_RT_TRAP_UNREACHABLE:
      return "unreachable instruction (a Rust panic or a failed allocation)";
    case WASM_RT_TRAP_EXHAUSTION:
      return "call stack exhausted";
    default:
      return "wasm_rt_trap_t " + std::to_string(code);
  }
}

bool wasm_rt_is_initialized() {
  return true;
}

void wasm_rt_trap(wasm_rt_trap_t code) {
  throw sheaf::WasmTrap("WebAssembly trap: " + describeTrap(code));
}

void wasm_rt_allocate_memory(wasm_rt_memory_t* memory, uint64_t pageCount, uint64_t maxPageCount,
                             bool is64, uint32_t pageSize) {
  void* address =
      mmap(nullptr, kMemoryLimitBytes, PROT_READ | PROT_WRITE, MAP_PRIVATE | MAP_ANON, -1, 0);
  if (address == MAP_FAILED) {
    throw std::system_error(errno, std::generic_category(), "mmap of kMemoryLimitBytes failed");
  }
  memory->data = static_cast<uint8_t*>(address);
  memory->data_end = memory->data + kMemoryLimitBytes;
  memory->page_size = pageSize;
  memory->pages = pageCount;
  memory->max_pages = std::min<uint64_t>(maxPageCount, kMemoryLimitBytes / pageSize);
  memory->size = pageCount * pageSize;
  memory->is64 = is64;
}

uint64_t wasm_rt_grow_memory(wasm_rt_memory_t* memory, uint64_t addedPageCount) {
  const uint64_t previousPageCount = memory->pages;
  if (addedPageCount > memory->max_pages - previousPageCount) return UINT64_MAX;
  memory->pages += addedPageCount;
  memory->size = memory->pages * memory->page_size;
  return previousPageCount;
}

void wasm_rt_free_memory(wasm_rt_memory_t* memory) {
  munmap(memory->data, kMemoryLimitBytes);
}

void wasm_rt_allocate_funcref_table(wasm_rt_funcref_table_t* table, uint32_t size,
                                    uint32_t maxSize) {
  *table = {.data = new wasm_rt_funcref_t[size](), .max_size = maxSize, .size = size};
}

void wasm_rt_free_funcref_table(wasm_rt_funcref_table_t* table) {
  delete[] table->data;
}

void wasm_rt_allocate_externref_table(wasm_rt_externref_table_t* table, uint32_t size,
                                      uint32_t maxSize) {
  *table = {.data = new wasm_rt_externref_t[size](), .max_size = maxSize, .size = size};
}

uint32_t wasm_rt_grow_externref_table(wasm_rt_externref_table_t* table, uint32_t addedSize,
                                      wasm_rt_externref_t initialValue) {
  const uint32_t previousSize = table->size;
  if (addedSize > table->max_size - previousSize) return UINT32_MAX;
  auto* data = new wasm_rt_externref_t[previousSize + addedSize];
  std::copy_n(table->data, previousSize, data);
  std::fill_n(data + previousSize, addedSize, initialValue);
  delete[] table->data;
  table->data = data;
  table->size += addedSize;
  return previousSize;
}

void wasm_rt_free_externref_table(wasm_rt_externref_table_t* table) {
  delete[] table->data;
}
