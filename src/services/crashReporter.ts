/** Never receives photos or locations. Its methods never throw. */
export interface CrashReporter {
  /** Reports an error that the app caught, such as a render error. Never pass an AxiosError. */
  reportError(error: unknown): void;
  reportServerError(serverError: { code: string; requestId?: string }): void;
}
