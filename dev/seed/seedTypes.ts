import type { ChatType, Coordinates, Privacy } from '@samesky/contract';

import type { ArtworkName } from './artwork';

export interface SeedMessage {
  from: string;
  text: string;
  artwork?: ArtworkName;
  /** The number of users who react, by emoji. */
  reactions?: Record<string, number>;
  replies?: SeedMessage[];
}

export interface SeedChat {
  name: string;
  topicLabels: string[];
  /** The number of members who write nothing. */
  readerCount: number;
  /** How long ago the conversation ended. */
  ageMinutes: number;
  /** The first message's sender is the admin. */
  messages: [SeedMessage, ...SeedMessage[]];
  location?: Coordinates;
  privacy?: Privacy;
  type?: ChatType;
  /** Members besides the senders and the readers. */
  otherMembers?: string[];
}

export interface SeedPost {
  text: string;
  ageMinutes: number;
  artwork?: ArtworkName;
  comments?: SeedMessage[];
}

export interface SeedChannel {
  owner: string;
  name: string;
  description: string;
  tag: string;
  followers: string[];
  /** The number of followers who write nothing. */
  readerCount: number;
  /** Oldest first. */
  posts: SeedPost[];
  artwork?: ArtworkName;
  location?: Coordinates;
}
