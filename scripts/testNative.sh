#!/usr/bin/env bash
# Checks the Swift and Kotlin sources without a platform SDK, then runs every test/native/<feature>/run.sh.
# Needs swift, swiftc, swift-format, kotlin, kotlinc and ktlint on PATH: see docs/native-builds.md.
# Usage: testNative.sh [feature...]    With no argument, runs the suites of all features.
set -euo pipefail
shopt -s nullglob
cd "$(dirname "$0")/.."

for command_name in swift swiftc swift-format kotlin kotlinc ktlint; do
    if ! command -v "$command_name" >/dev/null; then
        echo "$command_name is not on PATH. See docs/native-builds.md." >&2
        exit 1
    fi
done

# Runs the command $2... with every file that matches the pattern $1 and that Git does not ignore.
run_on_sources() {
    git ls-files -z --cached --others --exclude-standard -- "$1" | xargs -0 -r "${@:2}"
}

echo '--- Swift syntax and style'
# One file per call: swiftc rejects two files with the same name.
run_on_sources '*.swift' -n 1 swiftc -parse
run_on_sources '*.swift' swift-format lint --strict

echo '--- Kotlin syntax and style'
run_on_sources '*.kt' ktlint --relative

features=("$@")
if (($# == 0)); then
    for suite in test/native/*/run.sh; do
        features+=("$(basename "$(dirname "$suite")")")
    done
fi
for feature in "${features[@]}"; do
    echo "--- test/native/$feature"
    bash "test/native/$feature/run.sh"
done
