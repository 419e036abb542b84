const LIVE_REFRESH_INTERVAL_MS = 5000;

/** Spread into a query's options to follow work as phones sync. It pauses in a background tab. */
export const LIVE_REFRESH = { refetchInterval: LIVE_REFRESH_INTERVAL_MS };
