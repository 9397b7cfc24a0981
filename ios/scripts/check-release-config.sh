#!/bin/bash
# Xcode build phase: fails a release build that has no Firebase project.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  exit 0
fi

# Sets NODE_BINARY from .xcode.env and .xcode.env.local.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
"$NODE_BINARY" "$SRCROOT/../scripts/checkReleaseConfig.mjs"
