const BARE_DOMAIN = /^(?:[\p{L}\d-]+\.)+\p{L}{2,}(?:[/?#]|$)/u;
const PUBLIC_HOSTNAME = /^(?:[a-z\d_-]+\.)+[a-z][a-z\d-]+$/;
/** A semicolon or comma inside a URL's path or query is not a separator. */
const URL_SEPARATOR = /\s*[;,]\s*(?=https?:|www\.|$)|;\s+|\s+(?=https?:)/i;

/** Not `URL.canParse`, which on Node 20 rejects hosts with umlauts once it is optimised. */
function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** The first URL of `text` if it is http(s); a bare domain gets `https://`. Otherwise null. */
export function parseWebsite(text: string): string | null {
  const [firstValue = ""] = text.trim().split(URL_SEPARATOR);
  const url = parseUrl(BARE_DOMAIN.test(firstValue) ? `https://${firstValue}` : firstValue);
  if (!url) return null;
  const isWebUrl = url.protocol === "http:" || url.protocol === "https:";
  const hasUserInfo = url.username !== "" || url.password !== "";
  return isWebUrl && !hasUserInfo && PUBLIC_HOSTNAME.test(url.hostname) ? url.href : null;
}
