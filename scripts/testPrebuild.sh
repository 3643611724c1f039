#!/usr/bin/env bash
# Generates the iOS and Android projects once and runs test/prebuild/*.test.ts against them.
# It works on a copy of the repository, because `expo prebuild` replaces ios/ and android/ and edits package.json.
set -euo pipefail
cd "$(dirname "$0")/.."

PREBUILD_DIRECTORY=$(mktemp -d)
export PREBUILD_DIRECTORY
trap 'rm -rf "$PREBUILD_DIRECTORY"' EXIT

git ls-files -z --cached --others --exclude-standard | tar --null -T - -cf - | tar -xf - -C "$PREBUILD_DIRECTORY"
ln -s "$PWD/node_modules" "$PREBUILD_DIRECTORY/node_modules"

(cd "$PREBUILD_DIRECTORY" && EXPO_OFFLINE=1 npx expo prebuild --no-install)
npx tsx --test --test-reporter spec test/prebuild/*.test.ts
