#!/usr/bin/env bash
# Checks the Rust shell, builds the real desktop binary and drives it on a virtual display. Linux only.
# Arguments are passed to Jest. docs/desktop.md lists the system packages.
set -euo pipefail
cd "$(dirname "$0")/.."

export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1
export CARGO_TARGET_DIR=${CARGO_TARGET_DIR:-$PWD/desktop/src-tauri/target}
export DAUBLY_DESKTOP_BINARY=$CARGO_TARGET_DIR/debug/daubly

(cd desktop/src-tauri && cargo fmt --check)
(cd desktop && npx tauri build --debug --no-bundle -- --locked)
(cd desktop/src-tauri && cargo clippy --locked --features tauri/custom-protocol -- --deny warnings)

bash test/desktop/support/runInSession.sh npx jest --config test/desktop/jest.config.js --runInBand "$@"
