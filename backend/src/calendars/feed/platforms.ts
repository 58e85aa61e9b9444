const PLATFORMS = Object.entries({
  Airbnb: /airbnb/i,
  'Booking.com': /(^|[\s/.])booking\.com/i,
  Abritel: /abritel/i,
  'FeWo-direkt': /fewo-direkt/i,
  Vrbo: /vrbo|homeaway/i,
  Beds24: /beds24/i,
  Guesty: /guesty/i,
  Hostaway: /hostaway/i,
  Lodgify: /lodgify/i,
  Smoobu: /smoobu/i,
  Google: /google/i,
  iCloud: /icloud/i,
  Outlook: /outlook|microsoft/i,
});

/** The platform that a host name or a calendar's PRODID speaks of. */
export function platformIn(text: string): string | undefined {
  return PLATFORMS.find(([, sign]) => sign.test(text))?.[0];
}

/** What a host would call a calendar. */
export function platformName(hostname: string, producer: string): string {
  return platformIn(hostname) ?? platformIn(producer) ?? hostname.replace(/^www\./, '');
}
