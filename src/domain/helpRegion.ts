export type ContactMethod = 'call' | 'text';

export interface CrisisLine {
  name: string;
  phoneNumber: string;
  contactMethods: ContactMethod[];
}

export interface HelpRegion {
  /** An ISO 3166 code, such as `GB`. */
  code: string;
  name: string;
  emergencyNumber: string;
  crisisLine: CrisisLine;
}

/** Stored when the user chooses none of the listed regions. */
export const UNLISTED_REGION_CODE = 'unlisted';

/** Mobile networks in many countries route this number to the local services. */
export const FALLBACK_EMERGENCY_NUMBER = '112';

const URL_SCHEMES: Record<ContactMethod, string> = { call: 'tel', text: 'sms' };

/** `chosenCode` takes precedence over `deviceCode`. Returns `null` for an unlisted region. */
export function findHelpRegion(
  regions: readonly HelpRegion[],
  chosenCode: string | null,
  deviceCode: string | null
): HelpRegion | null {
  const code = chosenCode ?? deviceCode;
  return regions.find(region => region.code === code) ?? null;
}

export function buildContactUrl(
  method: ContactMethod,
  phoneNumber: string
): string {
  return `${URL_SCHEMES[method]}:${phoneNumber.replaceAll(' ', '')}`;
}
