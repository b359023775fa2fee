export type Season = 'spring' | 'summer' | 'autumn' | 'winter';

export interface AppIcon {
  /** Returns the season of the icon in use, or null for the default icon. */
  getSeason(): Season | null;
  /**
   * Requests the season's icon. iOS applies it at once. Android closes the app when its icon
   * changes, so there it is applied when the user next leaves the app, and `getSeason` reports it
   * from the next launch.
   */
  setSeason(season: Season): Promise<void>;
}
