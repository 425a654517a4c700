#!/bin/bash
# The "Configure the app" build phase. Xcode supplies the build settings, and with-environment.sh NODE_BINARY.
set -euo pipefail

if [[ "$CONFIGURATION" == Debug ]]; then
  # Only a debug build may reach Metro and the development server, which use cleartext HTTP.
  info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{ "NSAllowsLocalNetworking": true }' "$info_plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Debug builds connect to your computer.' "$info_plist_path"
else
  "$NODE_BINARY" "$SRCROOT/../../../scripts/check-release-settings.ts" "$SRCROOT/../app.json"
  if [[ "$SRCROOT/../app.json" -nt "$SRCROOT/AppConfig.xcconfig" ]]; then
    echo 'error: app.json is newer than AppConfig.xcconfig. Run `npm run pods --workspace apps/mobile`.' >&2
    exit 1
  fi
fi

# Without this file the app builds and runs with push notifications off.
firebase_source_path="$SRCROOT/FuelFleet/GoogleService-Info.plist"
firebase_bundle_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"
if [[ -f "$firebase_source_path" ]]; then
  cp "$firebase_source_path" "$firebase_bundle_path"
else
  rm -f "$firebase_bundle_path"
fi
