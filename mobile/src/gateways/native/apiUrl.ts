/** Returns the configured API address without a trailing slash. A release build needs HTTPS. */
export function parseApiUrl(setting: string | undefined, isReleaseBuild: boolean): string {
  const pattern = isReleaseBuild ? /^https:\/\/./ : /^https?:\/\/./;
  if (!setting || !pattern.test(setting)) {
    throw new Error(`EXPO_PUBLIC_API_URL must match ${pattern}; its value is ${setting}`);
  }
  return setting.replace(/\/+$/, '');
}
