#!/usr/bin/env bash
# Runs the telephony tests in a network namespace of their own, because Asterisk opens wildcard UDP sockets.
# Arguments are passed to Playwright. See docs/telephony.md for the prerequisites.
set -euo pipefail

if [[ -z ${TELEPHONY_DIRECTORY:-} ]]; then
  if [[ -z ${ASTERISK_ROOT:-} ]] && ! command -v asterisk >/dev/null; then
    echo 'Put asterisk on PATH, or set ASTERISK_ROOT to a Debian root that contains it.' >&2
    exit 1
  fi
  TELEPHONY_DIRECTORY=$(mktemp --directory /tmp/oriste-telephony.XXXXXX)
  # The user is root inside the namespace, but PostgreSQL still sees the real one.
  export TELEPHONY_DIRECTORY PGUSER=${PGUSER:-$(id --user --name)}
  if ! unshare --net --mount --map-root-user bash "$0" "$@"; then
    echo "The logs of Asterisk, SIPp and the server are in $TELEPHONY_DIRECTORY." >&2
    exit 1
  fi
  rm -r "$TELEPHONY_DIRECTORY"
  exit
fi

ip link set lo up
# With loopback alone, Chromium reports that it is offline and Asterisk offers no ICE candidate.
ip link add lan0 up type veth peer name lan1
ip link set lan1 up
ip address add 10.99.0.1/32 dev lan0
if [[ -n ${ASTERISK_ROOT:-} ]]; then
  mount --rbind /tmp "$ASTERISK_ROOT/tmp"
  mount --rbind /dev "$ASTERISK_ROOT/dev"
fi
unset E2E_APP_URL E2E_API_URL
exec playwright test --config e2e/telephony/playwright.config.ts "$@"
