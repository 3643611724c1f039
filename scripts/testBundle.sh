#!/usr/bin/env bash
# Exports the production entry for iOS and Android and runs test/bundle/*.test.ts against the result.
set -euo pipefail
cd "$(dirname "$0")/.."
export EXPO_OFFLINE=1

npx expo export --platform ios --platform android --output-dir output/bundle/plain
# A source map lists the bundled modules. It needs its own export, because it takes debug data out of the bytecode.
npx expo export --platform ios --platform android --output-dir output/bundle/mapped --source-maps
npx tsx --test --test-reporter spec test/bundle/*.test.ts
