#!/usr/bin/env bash
set -euo pipefail

swift test --package-path test/native/billing

source_directory=modules/store-billing/android/src/main/java/expo/modules/storebilling
kotlinc "$source_directory"/{DeferredSignal,Offer}.kt test/native/billing/StoreBillingTest.kt -d output/native/billing.jar
kotlin -classpath output/native/billing.jar StoreBillingTestKt
