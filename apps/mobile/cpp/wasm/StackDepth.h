#pragma once

#include <stdint.h>

// On Apple platforms wasm-rt.h declares wasm_rt_call_stack_depth thread-local in C but not in
// C++, so C++ must reach the variable through these functions.

#ifdef __cplusplus
extern "C" {
#endif

uint32_t sheaf_get_stack_depth(void);
void sheaf_set_stack_depth(uint32_t depth);

#ifdef __cplusplus
}
#endif
