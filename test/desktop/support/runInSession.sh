#!/usr/bin/env bash
# Runs a command on a virtual 1920x1080 display with a window manager, a session bus and settings of its own.
set -euo pipefail

session_directory=$(mktemp -d)
trap 'rm -rf "$session_directory"' EXIT

export XDG_CONFIG_HOME=$session_directory/config XDG_CACHE_HOME=$session_directory/cache
export XDG_RUNTIME_DIR=$session_directory GDK_BACKEND=x11 NO_AT_BRIDGE=1 GTK_USE_PORTAL=0
# Without a GPU, WebKit draws much faster with its compositor off.
export WEBKIT_DISABLE_COMPOSITING_MODE=1

xvfb-run --auto-servernum --server-args='-screen 0 1920x1080x24 -noreset' \
    dbus-run-session -- bash -c 'openbox 2>/dev/null & exec "$@"' bash "$@"
