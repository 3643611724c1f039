#!/usr/bin/env bash
# Tests the platform-free parts of the iCloud module and of the Android directory module.
set -euo pipefail

swift test --package-path test/native/sync

kotlinc modules/document-directory/android/src/main/java/expo/modules/documentdirectory/DirectoryRules.kt \
    test/native/sync/DirectoryRulesTest.kt -d output/native/sync.jar
kotlin -classpath output/native/sync.jar DirectoryRulesTestKt
