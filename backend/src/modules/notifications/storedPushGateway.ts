import type { AppDependencies } from '../../context';
import type { PushGateway } from './pushGateway';

export function createStoredPushGateway(
  _dependencies: Pick<AppDependencies, 'clock' | 'io' | 'repositories'>,
): PushGateway {
  return { register: async () => {}, send: async () => {} };
}
