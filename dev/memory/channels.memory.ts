import type { ChannelRepository } from '../../backend/src/modules/channels/channels.repository';
import type { MemoryTables } from './memoryTables';

export function createMemoryChannelRepository(_tables: MemoryTables): ChannelRepository {
  return {};
}
