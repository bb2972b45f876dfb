import nativeNotices from './nativeNotices.json';
import packageNotices from './packageNotices.json';

interface Notice {
  name: string;
  licenseId: string;
  copyright: string;
}

/**
 * `npm run generate:notices` writes packageNotices.json. nativeNotices.json is edited by hand: it
 * lists the font, icons and native libraries inside those packages, which npm does not record.
 */
export const NOTICES: Notice[] = [...nativeNotices, ...packageNotices];
