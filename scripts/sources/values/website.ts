const BARE_DOMAIN = /^(?:[\p{L}\d-]+\.)+\p{L}{2,}(?:[/?#]|$)/u;
const PUBLIC_HOSTNAME = /^(?:[a-z\d_-]+\.)+[a-z][a-z\d-]+$/;
/** A semicolon inside a URL's path or query is not a separator. */
const URL_SEPARATOR = /\s*;\s*(?=https?:|www\.|$)|;?\s+/i;

/** The first URL of `text` if it is http(s); a bare domain gets `https://`. Otherwise null. */
export function parseWebsite(text: string): string | null {
  const [firstValue = ""] = text.trim().split(URL_SEPARATOR);
  const candidate = BARE_DOMAIN.test(firstValue) ? `https://${firstValue}` : firstValue;
  if (!URL.canParse(candidate)) return null;
  const url = new URL(candidate);
  const isWebUrl = url.protocol === "http:" || url.protocol === "https:";
  const hasUserInfo = url.username !== "" || url.password !== "";
  return isWebUrl && !hasUserInfo && PUBLIC_HOSTNAME.test(url.hostname) ? url.href : null;
}
