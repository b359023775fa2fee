export interface AppConfig {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  /** Origin of shared links, without a trailing slash. */
  publicUrl: string;
  version: string;
}
