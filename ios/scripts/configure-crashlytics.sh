#!/bin/bash
# Xcode build phase, added by `pod install` from react-native.config.js: copies the optional
# Firebase configuration into the app and uploads the debug symbols of a release build.
set -e

source_path="$PROJECT_DIR/GoogleService-Info.plist"
destination_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [[ ! -f "$source_path" ]]; then
  echo "note: $source_path does not exist, so crash reporting is disabled."
  rm -f "$destination_path"
  exit 0
fi

cp "$source_path" "$destination_path"
if [[ "$CONFIGURATION" == Release ]]; then
  "$PODS_ROOT/FirebaseCrashlytics/run"
fi
