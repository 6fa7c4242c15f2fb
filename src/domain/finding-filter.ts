export interface FindingFilter {
  locationId?: string;
}
