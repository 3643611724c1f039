#!/usr/bin/env bash
# The TypeScript store publishes its files; the Swift and Kotlin sources that ship in the app then read them.
set -euo pipefail

suite=test/native/widgets
export WIDGET_CONTAINERS="$PWD/output/native/widgets"
rm -rf "$WIDGET_CONTAINERS"

npx tsx "$suite/checkBundledSnapshots.ts"
npx tsx "$suite/writeContainers.ts" "$WIDGET_CONTAINERS"
swift test --package-path "$suite"

gson_jar="${GSON_JAR:-/usr/share/java/gson.jar}"
test_jar="$WIDGET_CONTAINERS/test.jar"
kotlinc -Werror -classpath "$gson_jar" -d "$test_jar" \
    modules/home-widgets/android/src/main/java/app/daubly/widgets/model "$suite/WidgetModelTest.kt"
kotlin -classpath "$test_jar:$gson_jar" WidgetModelTestKt
