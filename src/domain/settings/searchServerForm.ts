import { z } from 'zod';

import { describeMaxLength } from '../text/textFields';
import { DEFAULT_SEARCH_SERVER_URL } from './settings';

const MAX_ADDRESS_LENGTH = 200;
const SCHEME_PATTERN = /^[a-z]+:\/\//i;

function completeAddress(address: string): string {
  if (address === '') return DEFAULT_SEARCH_SERVER_URL;
  return SCHEME_PATTERN.test(address) ? address : `https://${address}`;
}

/** Drops what a pasted search link has beyond the server's base URL. */
function toBaseUrl(address: string): string {
  const { origin, pathname } = new URL(address);
  return origin + pathname.replace(/(\/search)?\/*$/, '');
}

export const searchServerFormSchema = z.object({
  serverUrl: z
    .string()
    .trim()
    .max(MAX_ADDRESS_LENGTH, describeMaxLength(MAX_ADDRESS_LENGTH))
    .transform(completeAddress)
    .pipe(z.url({ hostname: z.regexes.domain, error: 'Enter a web address, such as search.example.org' }))
    .pipe(z.url({ protocol: /^https$/, error: 'The address must start with https://' }))
    .transform(toBaseUrl),
});
