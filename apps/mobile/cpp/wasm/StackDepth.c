#include "StackDepth.h"

#include "../generated/wasm-rt.h"

WASM_RT_THREAD_LOCAL uint32_t wasm_rt_call_stack_depth;

uint32_t sheaf_get_stack_depth(void) {
  return wasm_rt_call_stack_depth;
}

void sheaf_set_stack_depth(uint32_t depth) {
  wasm_rt_call_stack_depth = depth;
}
