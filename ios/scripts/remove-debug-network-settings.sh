#!/bin/bash
# Xcode build phase: Info.plist allows cleartext traffic on the local network for Metro and the
# development backend. A release build does not keep that exception.
set -e

[[ "$CONFIGURATION" == Release ]] || exit 0

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
