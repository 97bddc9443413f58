import packageJson from '../../package.json';

/** A test keeps it equal to the versions of the Android and iOS projects. */
export const APP_VERSION = packageJson.version;
