import { type TurboModule, TurboModuleRegistry } from 'react-native';

const DEFAULT_BACKEND_PORT = 3000;
const HTTP_HOST_PATTERN = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Returns `configuredUrl` if it is set, otherwise the backend on the host that runs Metro. */
export function getServerUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');

  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const metroHost = HTTP_HOST_PATTERN.exec(sourceCode.getConstants().scriptURL)?.[1];
  if (!metroHost) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the bundle was built');
  return `http://${metroHost}:${DEFAULT_BACKEND_PORT}`;
}
