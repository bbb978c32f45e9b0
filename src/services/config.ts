/** Build-time settings. A value is null when it is not configured. */
export type Config = {
  mapboxToken: string | null;
  shopRegistryUrl: string | null;
  videoBaseUrl: string | null;
  insuranceApplicationUrl: string | null;
};
