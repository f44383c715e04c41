import { APP_SCHEME, linkPaths } from '@samesky/contract';

/** The token, then an optional trailing slash, query string or fragment. */
const TOKEN_PATTERN = /^([\w-]{1,200})\/?(?:[?#].*)?$/;

function parseInviteToken(text: string, publicUrl: string): string | undefined {
  if (!URL.canParse(text)) return undefined;
  const { href } = new URL(text);
  const prefix = [publicUrl, `${APP_SCHEME}:/`]
    .map(origin => origin + linkPaths.invite(''))
    .find(candidate => href.startsWith(candidate));
  return prefix && TOKEN_PATTERN.exec(href.slice(prefix.length))?.[1];
}

/** Returns the token of the first text that is an invite link of the server at `publicUrl`. */
export function findInviteToken(texts: string[], publicUrl: string): string | null {
  return texts.map(text => parseInviteToken(text, publicUrl)).find(Boolean) ?? null;
}
