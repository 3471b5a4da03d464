// React Native's bridging headers include Folly, which is not in node_modules. The TurboModule does
// not use it, so an empty type is enough for a syntax check.
#pragma once

namespace folly {
struct dynamic {};
}  // namespace folly
