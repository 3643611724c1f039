#!/usr/bin/env bash
# Runs a command in a chroot that sees the current repository and /tmp at their usual paths.
# The mounts are in a private namespace: they end with the command, so deleting the chroot cannot reach through them.
# Usage: runInChroot.sh chroot_directory command [argument...]
set -euo pipefail

exec unshare --mount bash -euc '
    chroot_directory=$1
    shift
    for directory in /proc /dev /tmp "$(git rev-parse --show-toplevel 2>/dev/null || pwd)"; do
        mkdir -p "$chroot_directory$directory"
        mount --rbind "$directory" "$chroot_directory$directory"
    done
    exec chroot "$chroot_directory" env --chdir="$PWD" PATH=/usr/libexec/swift/bin:/usr/bin "$@"
' bash "$@"
