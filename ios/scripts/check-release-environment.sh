#!/bin/bash
# Xcode build phase: stops a release build whose environment is incomplete.
set -e

[[ "$CONFIGURATION" == Release ]] || exit 0

if [[ ! "$EXPO_PUBLIC_SERVER_URL" =~ ^https://[^/:]+$ ]]; then
  echo "error: EXPO_PUBLIC_SERVER_URL must be https://<host> without a port or path," \
    "but is '$EXPO_PUBLIC_SERVER_URL'. See docs/phone.md." >&2
  exit 1
fi

if [[ "$PLATFORM_NAME" == iphoneos && -z "$DEVELOPMENT_TEAM" ]]; then
  echo "error: A release build requires the environment variable APPLE_TEAM_ID. See docs/phone.md." >&2
  exit 1
fi
