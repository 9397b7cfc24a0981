#!/bin/bash
# Xcode build phase: Metro and the emulators use plain HTTP. The exception goes into the built
# Info.plist of a debug build only, so a release keeps App Transport Security whole.
set -e

if [ "$CONFIGURATION" != "Debug" ]; then
  exit 0
fi

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$info_plist"
plutil -replace NSLocalNetworkUsageDescription \
  -string "This debug build connects to Metro and the Firebase emulators." "$info_plist"
