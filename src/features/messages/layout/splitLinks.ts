import { find as findLinks } from 'linkifyjs';

const WEB_URL_PATTERN = /^https?:\/\//i;

interface TextSegment {
  text: string;
  url?: string;
}

/** The segments concatenate to `text`. Only http and https addresses become links. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const link of findLinks(text, 'url', { defaultProtocol: 'https' })) {
    if (!WEB_URL_PATTERN.test(link.href)) continue;
    // Android matches schemes by case, and keyboards capitalize the start of a message.
    const url = link.href.replace(WEB_URL_PATTERN, scheme => scheme.toLowerCase());
    segments.push({ text: text.slice(offset, link.start) }, { text: link.value, url });
    offset = link.end;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter(segment => segment.text !== '');
}
