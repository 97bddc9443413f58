const FORBIDDEN_MODULE_PATTERN = /^(dev|server|tests)[\\/]/;
const TEST_LOGIN_PATTERN = /@(demo|empty)\.test|\+790000000\d*/g;

/** Lists forbidden modules and test logins. `modulePaths` are relative to the repository root. */
export function findDevelopmentContent(modulePaths, bundleText) {
  return [
    ...modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath)),
    ...(bundleText.match(TEST_LOGIN_PATTERN) ?? []),
  ];
}
