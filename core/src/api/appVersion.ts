/** Holds the app's version, which the server compares with the oldest one that it supports. */
export const APP_VERSION_HEADER = 'X-App-Version';
