export interface SystemLinks {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
