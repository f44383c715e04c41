#!/bin/bash
# Xcode build phase: bundles with the Expo CLI, because the Metro configuration extends Expo's.
set -e

export PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd -P)"
export ENTRY_FILE="$PROJECT_ROOT/index.ts"
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND="export:embed"
if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi

# Sets NODE_BINARY from .xcode.env and .xcode.env.local.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
