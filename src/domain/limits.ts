export const maxFindingsPerAudit = 500;
/** Applies separately to the photos, responses, reviews and signatures of one audit. */
export const maxChildRecordsPerAudit = 2000;
export const maxPhotosPerOwner = 10;
export const maxPhotoEdgePx = 2048;
export const minSeverityCount = 2;
export const maxSeverityCount = 6;
export const maxReminderDays = 30;

export const maxTextLengths = {
  title: 120,
  name: 80,
  shortName: 30,
  hazardCode: 20,
  address: 300,
  email: 254,
  note: 2000,
} as const;
